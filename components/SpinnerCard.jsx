import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACING, useTheme } from '../utils/theme';
import AppText from './AppText';
import Card from './Card';

/** A spinner above its `label`, for a wait that covers the screen. */
export default function SpinnerCard({ label, children }) {
  const { colors } = useTheme();
  return (
    <Card isFloating style={styles.card}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <AppText role="status" aria-live="polite" variant="bodyBold" align="center">
        {label}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { minWidth: 200, gap: SPACING.md, padding: SPACING.xl } });
