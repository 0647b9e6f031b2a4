import * as Haptics from 'expo-haptics';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getCountry } from '../../utils/countries';
import { clamp } from '../../utils/numbers';
import EndingPanel from './EndingPanel';
import OpenedPager from './OpenedPager';
import OpenedStrip from './OpenedStrip';
import { useCelebration } from './useCelebration';

/** Celebrates the open countries `iso2s`, one at a time. `iso2s` must not be empty. */
export default function OpenedView({ iso2s }) {
  const { top } = useSafeAreaInsets();
  const [index, setIndex] = useState(0);
  const country = getCountry(iso2s[index]);
  const celebration = useCelebration(country);

  useEffect(() => {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  }, []);

  const stepIndex = (step) => setIndex(clamp(index + step, 0, iso2s.length - 1));

  return (
    <View style={[styles.view, { paddingTop: top }]}>
      {iso2s.length > 1 && <OpenedStrip iso2s={iso2s} selectedIndex={index} onSelect={setIndex} />}
      <OpenedPager country={country} onStep={stepIndex} />
      <EndingPanel {...celebration} />
    </View>
  );
}

const styles = StyleSheet.create({ view: { flex: 1, overflow: 'hidden' } });
