import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../services/ServicesContext';
import { selectIsPaired } from '../../store/account';
import { selectIsForeground } from '../../store/device';
import { requestNotificationPermission } from '../../store/notifications';
import { SPACING } from '../../utils/theme';
import AppText from '../AppText';
import Illustration from '../artwork/Illustration';
import Button from '../Button';
import Card from '../Card';

function PermissionCard({ title, message, actionLabel, onAction }) {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Illustration name="notifications" size={56} />
        <View style={styles.text}>
          <AppText variant="bodyBold">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      <Button label={actionLabel} variant="secondary" isCompact onPress={onAction} />
    </Card>
  );
}

/** Renders nothing once notifications are allowed, and asks for them only after pairing. */
export default function NotificationPermissionCard() {
  const dispatch = useDispatch();
  const { notifications, settings } = useServices();
  const isPaired = useSelector(selectIsPaired);
  const isForeground = useSelector(selectIsForeground);
  const [status, setStatus] = useState(null);

  // The permission can change in the system's settings, or in the prompt that follows pairing.
  useFocusEffect(
    useCallback(() => {
      if (isForeground) notifications.getPermissionStatus().then(setStatus);
    }, [isForeground, notifications]),
  );

  async function requestPermission() {
    await dispatch(requestNotificationPermission());
    setStatus(await notifications.getPermissionStatus());
  }

  if (status === 'denied') {
    return (
      <PermissionCard
        title="Notifications are off"
        message="Allow them for Twofoil in your phone's settings."
        actionLabel="Open settings"
        onAction={settings.openSettings}
      />
    );
  }
  if (status === 'undetermined' && isPaired) {
    return (
      <PermissionCard
        title="Know when it's your turn"
        message="Twofoil doesn't have permission to notify you yet."
        actionLabel="Allow notifications"
        onAction={requestPermission}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
