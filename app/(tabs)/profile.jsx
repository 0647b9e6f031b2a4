import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import ListGroup from '../../components/ListGroup';
import OfflineNotice from '../../components/OfflineNotice';
import AccountActions from '../../components/profile/AccountActions';
import AnniversaryRow from '../../components/profile/AnniversaryRow';
import NotificationPermissionCard from '../../components/profile/NotificationPermissionCard';
import NotificationToggles from '../../components/profile/NotificationToggles';
import PairingRow from '../../components/profile/PairingRow';
import ProfileCard from '../../components/profile/ProfileCard';
import Screen from '../../components/Screen';
import { selectIsPaired, selectUser } from '../../store/account';
import { SPACING } from '../../utils/theme';

export default function ProfileScreen() {
  const user = useSelector(selectUser);
  const isPaired = useSelector(selectIsPaired);
  const [dialogName, setDialogName] = useState(null);
  // The partner can unpair while the Unpair dialog is open. It must not return on pairing again.
  if (dialogName === 'unpair' && !isPaired) setDialogName(null);
  if (!user) return <Screen />;

  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <AppText variant="display">Profile</AppText>
        <OfflineNotice message="Changes to your profile need a connection." />
        <ProfileCard user={user} />
        <ListGroup>
          {!isPaired && <PairingRow />}
          <AnniversaryRow
            isPickerOpen={dialogName === 'anniversary'}
            onOpenPicker={() => setDialogName('anniversary')}
            onClosePicker={() => setDialogName(null)}
          />
        </ListGroup>
        <NotificationPermissionCard />
        <NotificationToggles />
        <AccountActions dialogName={dialogName} onDialogChange={setDialogName} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.lg, padding: SPACING.lg } });
