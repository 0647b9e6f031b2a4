import OpenSettingsButton from './OpenSettingsButton';
import StateMessage from './StateMessage';

const EXPLANATIONS = {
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

/** Explains a denied `permission`: 'camera' or 'microphone'. */
export default function PermissionState({ permission, children }) {
  return (
    <StateMessage {...EXPLANATIONS[permission]}>
      <OpenSettingsButton />
      {children}
    </StateMessage>
  );
}
