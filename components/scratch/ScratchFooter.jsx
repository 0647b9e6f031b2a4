import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../utils/theme';
import AppText from '../AppText';
import Button from '../Button';
import ProgressRing from './ProgressRing';
import { useIsCompactLayout } from '../../utils/hooks/useIsCompactLayout';

export default function ScratchFooter({ country, progress, restingProgress, onFinish }) {
  const { bottom } = useSafeAreaInsets();
  const isCompact = useIsCompactLayout();

  return (
    <View style={[styles.footer, isCompact && styles.row, { paddingBottom: bottom + SPACING.md }]}>
      <ProgressRing
        progress={progress}
        restingProgress={restingProgress}
        size={isCompact ? 84 : 116}
      />
      <View style={[styles.controls, { gap: isCompact ? SPACING.xs : SPACING.lg }]}>
        <AppText
          variant="caption"
          color="onOceanSecondary"
          align="center"
          maxFontSizeMultiplier={1.5}
        >
          Reach the star to finish
        </AppText>
        <Button
          label="Finish without rubbing"
          accessibilityHint={`Removes all of your foil from ${country.name}`}
          variant="onOcean"
          isCompact
          onPress={onFinish}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  row: { flexDirection: 'row', gap: SPACING.md },
  controls: { flexShrink: 1 },
});
