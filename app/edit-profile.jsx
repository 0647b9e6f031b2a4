import { useSelector } from 'react-redux';
import ProfileForm from '../components/profile/ProfileForm';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import ScreenScrollView from '../components/ScreenScrollView';
import { selectUser } from '../store/account';

export default function EditProfileScreen() {
  const user = useSelector(selectUser);
  return (
    <Screen>
      <ScreenHeader title="Edit profile" isModal />
      <ScreenScrollView>{user && <ProfileForm user={user} />}</ScreenScrollView>
    </Screen>
  );
}
