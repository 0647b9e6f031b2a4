import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_900Black } from '@expo-google-fonts/inter/900Black';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectIsSessionRestored } from '../../store/session';

const FONT_SOURCES = { Inter_400Regular, Inter_700Bold, Inter_900Black, ...Ionicons.font };

/** Whether the fonts and the stored session have loaded. The splash screen stays until then. */
export function useIsAppReady() {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isSessionRestored = useSelector(selectIsSessionRestored);
  const isAppReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isAppReady) SplashScreen.hideAsync();
  }, [isAppReady]);
  return isAppReady;
}
