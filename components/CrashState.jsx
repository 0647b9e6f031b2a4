import Button from './Button';
import Screen from './Screen';
import StateMessage from './StateMessage';

/** The router's error boundary. */
export default function CrashState({ retry }) {
  return (
    <Screen>
      <StateMessage
        illustration="error"
        title="Something went wrong"
        message="Your map and your memories are safe."
      >
        <Button label="Try again" icon="refresh" onPress={retry} />
      </StateMessage>
    </Screen>
  );
}
