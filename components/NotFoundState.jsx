import { goToMap } from '../utils/navigation';
import Button from './Button';
import Screen from './Screen';
import StateMessage from './StateMessage';

export default function NotFoundState() {
  return (
    <Screen>
      <StateMessage
        illustration="notFound"
        title="This isn't on the map"
        message="The link may be old, or what it pointed to has been removed."
      >
        <Button label="Back to the map" onPress={goToMap} />
      </StateMessage>
    </Screen>
  );
}
