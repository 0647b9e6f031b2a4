import { StyleSheet, View } from 'react-native';
import { goBack } from '../utils/navigation';
import { MIN_TOUCH_SIZE, SPACING } from '../utils/theme';
import AppText from './AppText';
import IconButton from './IconButton';

/** A back button (a close button if `isModal`), a centred title and a `trailing` icon button. */
export default function ScreenHeader({ title, isModal = false, onBack = goBack, trailing }) {
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        label={isModal ? 'Close' : 'Back'}
        onPress={onBack}
      />
      <View style={styles.title}>
        {title && (
          <AppText variant="heading" align="center" numberOfLines={1}>
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
  trailing: { minWidth: MIN_TOUCH_SIZE },
});
