import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import CrashState from '../components/CrashState';
import Overlay from '../components/Overlay';
import UnpairedDialog from '../components/profile/UnpairedDialog';
import AccountLoading from '../components/session/AccountLoading';
import SessionSync from '../components/session/SessionSync';
import { useDeviceState } from '../components/session/useDeviceState';
import { useIsAppReady } from '../components/session/useIsAppReady';
import { selectIsPaired, selectUser } from '../store/account';
import {
  selectHasSeenIntroduction,
  selectUnacknowledgedDissolvedCouple,
} from '../store/preferences';
import { selectIsSignedIn } from '../store/session';
import { useTheme } from '../utils/theme';

export const unstable_settings = { anchor: '(tabs)' };
export const ErrorBoundary = CrashState;

const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
};
// On iOS 26 the swipe-back gesture covers the whole screen and would take over a scratch.
const FULL_SCREEN_OPTIONS = { gestureEnabled: false, animation: 'fade' };
const FORM_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false };

export default function RootLayout() {
  const { colors, isDark } = useTheme();
  const isAppReady = useIsAppReady();
  const isSignedIn = useSelector(selectIsSignedIn);
  const user = useSelector(selectUser);
  const dissolvedCouple = useSelector(selectUnacknowledgedDissolvedCouple);
  useDeviceState();

  if (!isAppReady) return null;

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const { background } = colors;
  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <StatusBar style="auto" />
      {isSignedIn && <SessionSync />}
      {/* A collapsable view would reattach the native stack whenever `aria-hidden` changes. */}
      <View aria-hidden={dissolvedCouple !== null} collapsable={false} style={styles.navigator}>
        {isSignedIn && !user ? <AccountLoading /> : <RootStack user={user} />}
      </View>
      {dissolvedCouple && <UnpairedDialog dissolvedCouple={dissolvedCouple} />}
      <Overlay />
    </ThemeProvider>
  );
}

function RootStack({ user }) {
  const isPaired = useSelector(selectIsPaired);
  const hasSeenIntroduction = useSelector(selectHasSeenIntroduction);

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={!user && !hasSeenIntroduction}>
        <Stack.Screen name="introduction" options={FULL_SCREEN_OPTIONS} />
      </Stack.Protected>
      <Stack.Protected guard={!user && hasSeenIntroduction}>
        <Stack.Screen name="sign-in" options={FULL_SCREEN_OPTIONS} />
      </Stack.Protected>
      <Stack.Protected guard={user?.hasChosenName === false}>
        <Stack.Screen name="display-name" options={FULL_SCREEN_OPTIONS} />
      </Stack.Protected>

      <Stack.Protected guard={user?.hasChosenName === true}>
        <Stack.Screen name="(tabs)" options={FULL_SCREEN_OPTIONS} />
        <Stack.Screen name="countries/index" />
        <Stack.Screen name="countries/[iso2]/index" options={SHEET_OPTIONS} />
        <Stack.Screen name="pairing" />
        <Stack.Screen name="export-card" options={FORM_OPTIONS} />
        <Stack.Screen name="edit-profile" options={FORM_OPTIONS} />
        <Stack.Screen name="about" />

        <Stack.Protected guard={isPaired}>
          <Stack.Screen name="notification-prompt" options={SHEET_OPTIONS} />
          <Stack.Screen name="countries/[iso2]/scratch" options={FULL_SCREEN_OPTIONS} />
          <Stack.Screen name="opened" options={FULL_SCREEN_OPTIONS} />
          <Stack.Screen name="countries/[iso2]/album" />
          <Stack.Screen name="countries/[iso2]/trip" options={FORM_OPTIONS} />
          <Stack.Screen name="countries/[iso2]/post" options={FORM_OPTIONS} />
          <Stack.Screen name="memories/[id]" options={{ fullScreenGestureEnabled: false }} />
        </Stack.Protected>
      </Stack.Protected>
    </Stack>
  );
}

const styles = StyleSheet.create({ navigator: { flex: 1 } });
