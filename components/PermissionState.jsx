import { useServices } from '../services/ServicesContext';
import Button from './Button';
import StateMessage from './StateMessage';

const EXPLANATIONS = {
  photos: {
    illustration: 'permissionPhotos',
    title: 'Allow access to your photos',
    message: 'Twofoil needs it to add and save the pictures you choose. Turn it on in Settings.',
  },
  camera: {
    illustration: 'permissionCamera',
    title: 'Allow access to the camera',
    message: 'Twofoil needs it to take photos and videos for your album. Turn it on in Settings.',
  },
  microphone: {
    illustration: 'permissionMicrophone',
    title: 'Allow access to the microphone',
    message: 'Twofoil needs it for voice notes and the sound of videos. Turn it on in Settings.',
  },
};

/** Explains a denied `permission`: 'photos', 'camera' or 'microphone'. */
export default function PermissionState({ permission, children }) {
  const { settings } = useServices();
  return (
    <StateMessage {...EXPLANATIONS[permission]}>
      <Button label="Open settings" icon="settings" onPress={settings.openSettings} />
      {children}
    </StateMessage>
  );
}
