import { useServices } from '../services/ServicesContext';
import Button from './Button';

/** Opens the app's page in the system's settings. It takes the props of Button. */
export default function OpenSettingsButton(buttonProps) {
  const { settings } = useServices();
  return (
    <Button
      label="Open settings"
      icon="settings"
      onPress={settings.openSettings}
      {...buttonProps}
    />
  );
}
