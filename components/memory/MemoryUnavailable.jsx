import { goBack } from '../../utils/navigation';
import Button from '../Button';
import ErrorState from '../ErrorState';
import Screen from '../Screen';
import ScreenHeader from '../ScreenHeader';
import StateMessage from '../StateMessage';

/** Replaces a memory that `isDeleted`, or that failed to load with `error`. */
export default function MemoryUnavailable({ isDeleted, error, onRetry }) {
  return (
    <Screen>
      <ScreenHeader />
      {isDeleted ? (
        <StateMessage
          illustration="notFound"
          title="This memory was deleted"
          message="The rest of your album is right where you left it."
        >
          <Button label="Go back" onPress={goBack} />
        </StateMessage>
      ) : (
        <ErrorState error={error} onRetry={onRetry} />
      )}
    </Screen>
  );
}
