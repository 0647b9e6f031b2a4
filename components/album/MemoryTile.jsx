import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { getMemoryHref, getMemoryLabel } from '../../utils/album/memories';
import { RADIUS } from '../../utils/theme';
import AppPressable from '../AppPressable';
import MediaBadge from '../memory/MediaBadge';
import { useAuthor } from '../memory/useAuthor';
import MemoryPreview from './MemoryPreview';

export const TILE_MARGIN = 3;
const BADGE_INSET = 6;

/** A square of the Country album's grid. */
function MemoryTile({ memory }) {
  const author = useAuthor(memory.authorId);
  return (
    <AppPressable
      aria-label={getMemoryLabel(memory, author.name)}
      onPress={() => router.navigate(getMemoryHref(memory, memory.iso2))}
      style={styles.tile}
    >
      <MemoryPreview memory={memory} badgeInset={BADGE_INSET} style={styles.preview}>
        {memory.commentCount > 0 && (
          <MediaBadge icon="chatbubble" label={memory.commentCount} style={styles.commentBadge} />
        )}
      </MemoryPreview>
    </AppPressable>
  );
}

export default memo(MemoryTile);

const styles = StyleSheet.create({
  tile: {
    overflow: 'hidden',
    margin: TILE_MARGIN,
    borderRadius: RADIUS.small,
    borderCurve: 'continuous',
  },
  preview: { aspectRatio: 1 },
  commentBadge: { top: BADGE_INSET, right: BADGE_INSET },
});
