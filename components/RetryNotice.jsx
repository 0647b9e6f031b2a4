import { StyleSheet } from 'react-native';
import { SPACING } from '../utils/theme';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';

/** Reports that one part of a screen failed to load. */
export default function RetryNotice({ title, onRetry, isFloating, style }) {
  return (
    <Card isFloating={isFloating} style={[styles.card, style]}>
      <AppText role="alert" variant="label" style={styles.title}>
        {title}
      </AppText>
      <Button label="Try again" variant="plain" isCompact onPress={onRetry} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1 },
});
