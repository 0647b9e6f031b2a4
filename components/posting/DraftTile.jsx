import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../utils/dates';
import { KIND_LABELS } from '../../utils/memoryKinds';
import { MIN_TOUCH_SIZE, RADIUS } from '../../utils/theme';
import AppPressable from '../AppPressable';
import Icon from '../Icon';
import MediaBadge from '../memory/MediaBadge';
import { MEDIA_SCRIM } from '../memory/mediaColors';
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
        <MediaBadge
          icon="videocam"
          label={formatDuration(item.durationSec)}
          style={styles.duration}
        />
      )}
      <AppPressable
        aria-label={`Remove ${label.toLowerCase()}`}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <View style={styles.removeIcon}>
          <Icon name="close" size={18} color="onOcean" />
        </View>
      </AppPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { flex: 1 },
  duration: { left: 6, bottom: 6 },
  removeIcon: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: MEDIA_SCRIM,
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
