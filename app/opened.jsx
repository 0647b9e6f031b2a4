import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import LightStatusBar from '../components/LightStatusBar';
import OceanBackground from '../components/OceanBackground';
import OpenedView from '../components/opened/OpenedView';
import { useCelebrationQueue } from '../components/opened/useCelebrationQueue';
import { goToMap } from '../utils/navigation';

export default function OpenedScreen() {
  const iso2s = useCelebrationQueue();
  const isEmpty = iso2s.length === 0;

  useEffect(() => {
    if (isEmpty) goToMap();
  }, [isEmpty]);

  return (
    <OceanBackground style={styles.screen}>
      <LightStatusBar />
      {!isEmpty && <OpenedView iso2s={iso2s} />}
    </OceanBackground>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
