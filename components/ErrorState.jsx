import { useSelector } from 'react-redux';
import { selectIsOnline } from '../store/device';
import { getErrorMessage } from '../utils/api/errors';
import Button from './Button';
import StateMessage from './StateMessage';

/** Shown in place of content that failed to load, because of `error` or for lack of a network. */
export default function ErrorState({ error, onRetry, children }) {
  const isOnline = useSelector(selectIsOnline);
  return (
    <StateMessage
      illustration={isOnline ? 'error' : 'offline'}
      title={isOnline ? "That didn't load" : "You're offline"}
      message={isOnline ? getErrorMessage(error) : "This will load as soon as you're back online."}
    >
      <Button label="Try again" icon="refresh" variant="secondary" onPress={onRetry} />
      {children}
    </StateMessage>
  );
}
