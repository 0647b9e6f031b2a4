import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../utils/hooks/useAnnouncement';
import { SPACING } from '../../utils/theme';
import AppText from '../AppText';

/** Puts a label and a `hint` above a form control, and its `error` below. */
export default function FieldFrame({ label, hint, error, children }) {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
        {hint && (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        )}
      </View>
      {children}
      {error && (
        <AppText role="alert" variant="label" color="accent">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
});
