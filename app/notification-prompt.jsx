import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../components/AppText';
import Illustration from '../components/artwork/Illustration';
import Button from '../components/Button';
import Sheet from '../components/Sheet';
import { selectPartnerName } from '../store/account';
import { requestNotificationPermission } from '../store/notifications';
import { goBack } from '../utils/navigation';
import { SPACING } from '../utils/theme';

export default function NotificationPromptSheet() {
  const dispatch = useDispatch();
  const partnerName = useSelector(selectPartnerName);

  function allowNotifications() {
    goBack();
    dispatch(requestNotificationPermission());
  }

  return (
    <Sheet>
      <View style={styles.explanation}>
        <Illustration name="notifications" size={140} />
        <AppText variant="title" align="center">
          {"Know when it's your turn"}
        </AppText>
        <AppText color="textSecondary" align="center">
          {`A country opens only when you've both scratched it. We'll nudge you when ${partnerName} is waiting for you.`}
        </AppText>
      </View>
      <View style={styles.actions}>
        <Button label="Allow notifications" icon="notifications" onPress={allowNotifications} />
        <Button label="Not now" variant="secondary" onPress={goBack} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  explanation: { alignItems: 'center', gap: SPACING.sm },
  actions: { gap: SPACING.sm },
});
