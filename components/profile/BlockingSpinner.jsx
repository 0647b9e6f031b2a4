import { StyleSheet, View } from 'react-native';
import Spinner from 'react-native-loading-spinner-overlay';
import { useTheme } from '../../utils/theme';
import SpinnerCard from '../SpinnerCard';

/** Blocks the screen while mounted. It is a Modal, so it never shows beside another one. */
export default function BlockingSpinner({ label }) {
  const { colors } = useTheme();
  return (
    // Without `spinnerKey`, every render remounts the content.
    <Spinner visible spinnerKey="spinner" overlayColor={colors.backdrop}>
      <View style={styles.center}>
        <SpinnerCard label={label} />
      </View>
    </Spinner>
  );
}

const styles = StyleSheet.create({
  center: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
