import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getMemoryDate } from '../../../utils/album/memories';
import { formatDate } from '../../../utils/dates';
import { KIND_LABELS } from '../../../utils/memoryKinds';
import { SPACING } from '../../../utils/theme';
import AppText from '../../AppText';
import IconButton from '../../IconButton';
import { MEDIA_SCRIM } from '../mediaColors';
import { useAuthor } from '../useAuthor';

export const FOOTER_HEIGHT = 84;

/** The viewer's close button, caption, and buttons that do what a swipe does. */
export default function ViewerControls({ memory, hasPrevious, hasNext, onStep, onClose }) {
  const { top, bottom } = useSafeAreaInsets();
  const author = useAuthor(memory.authorId);
  return (
    <>
      <IconButton
        icon="close"
        label="Close viewer"
        variant="onOcean"
        onPress={onClose}
        style={[styles.closeButton, { top: top + SPACING.sm }]}
      />
      <View style={[styles.footer, { minHeight: FOOTER_HEIGHT + bottom, paddingBottom: bottom }]}>
        <IconButton
          icon="chevron-back"
          label="Previous memory"
          variant="onOcean"
          disabled={!hasPrevious}
          onPress={() => onStep(-1)}
        />
        <View aria-live="polite" style={styles.text}>
          <AppText variant="bodyBold" color="onOcean" align="center" numberOfLines={2}>
            {memory.caption ?? KIND_LABELS[memory.kind]}
          </AppText>
          <AppText variant="caption" color="onOceanSecondary" align="center" numberOfLines={1}>
            {author.name} · {formatDate(getMemoryDate(memory))}
          </AppText>
        </View>
        <IconButton
          icon="chevron-forward"
          label="Next memory"
          variant="onOcean"
          disabled={!hasNext}
          onPress={() => onStep(1)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  closeButton: { position: 'absolute', left: SPACING.lg, backgroundColor: MEDIA_SCRIM },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    backgroundColor: MEDIA_SCRIM,
  },
  text: { flex: 1, paddingVertical: SPACING.sm },
});
