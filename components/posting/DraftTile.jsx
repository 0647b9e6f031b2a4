import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../utils/dates';
import { KIND_LABELS } from '../../utils/posting/kinds';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../utils/theme';
import AppPressable from '../AppPressable';
import AppText from '../AppText';
import Icon from '../Icon';
import ItemThumbnail from './ItemThumbnail';

/** A photo or video of a draft. `position` counts from 1 and tells the tiles' labels apart. */
export default function DraftTile({ item, position, onRemove, style }) {
  const label = `${KIND_LABELS[item.kind]} ${position}`;
  return (
    <View style={style}>
      <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
        <ItemThumbnail item={item} style={styles.thumbnail} />
      </View>
      {item.kind === 'video' && (
        <View style={[styles.badge, styles.duration]}>
          <Icon name="videocam" size={13} color="onOcean" />
          <AppText variant="label" color="onOcean" maxFontSizeMultiplier={1.2}>
            {formatDuration(item.durationSec)}
          </AppText>
        </View>
      )}
      <AppPressable
        aria-label={`Remove ${label.toLowerCase()}`}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <View style={styles.badge}>
          <Icon name="close" size={18} color="onOcean" />
        </View>
      </AppPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { flex: 1 },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: 'rgba(10, 8, 14, 0.65)',
  },
  duration: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
  },
  removeButton: {
    alignSelf: 'flex-end',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
