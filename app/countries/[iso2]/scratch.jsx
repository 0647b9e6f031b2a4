import { StyleSheet } from 'react-native';
import LightStatusBar from '../../../components/LightStatusBar';
import OceanBackground from '../../../components/OceanBackground';
import ScratchView from '../../../components/scratch/ScratchView';
import { useSavedScratch } from '../../../components/scratch/useSavedScratch';
import withCountryParam from '../../../components/withCountryParam';

function ScratchScreen({ country }) {
  const savedScratch = useSavedScratch(country.iso2);
  return (
    <OceanBackground style={styles.screen}>
      <LightStatusBar />
      {savedScratch && <ScratchView country={country} {...savedScratch} />}
    </OceanBackground>
  );
}

export default withCountryParam(ScratchScreen);

const styles = StyleSheet.create({ screen: { flex: 1 } });
