import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

/** Turns the status bar's text white while its screen, which is dark at the top, has focus. */
export default function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
