import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Spinner from 'react-native-loading-spinner-overlay';
import { SPACING, useTheme } from '../../utils/theme';
import AppText from '../AppText';
import Card from '../Card';

/** Blocks the screen while mounted. It is a Modal, so it never shows beside another one. */
export default function BlockingSpinner({ label }) {
  const { colors } = useTheme();
  return (
    // Without `spinnerKey`, every render remounts the content.
    <Spinner visible spinnerKey="spinner" overlayColor={colors.backdrop}>
      <View style={styles.center}>
        <Card role="status" aria-live="polite" style={styles.card}>
          <ActivityIndicator aria-hidden size="large" color={colors.accent} />
          <AppText variant="bodyBold">{label}</AppText>
        </Card>
      </View>
    </Spinner>
  );
}

const styles = StyleSheet.create({
  center: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  card: { minWidth: 150, alignItems: 'center', gap: SPACING.md, padding: SPACING.xl },
});
