import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectOpenIso2s } from '../../store/countryProgress';
import { createTimelineRows } from '../../utils/album/timeline';
import { SPACING } from '../../utils/theme';
import AppText from '../AppText';
import Button from '../Button';
import StateMessage from '../StateMessage';
import AlbumListHeader from './AlbumListHeader';
import EmptyAlbum from './EmptyAlbum';
import MemoryList from './MemoryList';
import SkeletonGrid from './SkeletonGrid';
import TimelineCard from './TimelineCard';
import { useMemoryPages } from './useMemoryPages';

function renderRow({ item }) {
  if (item.kind !== 'month') return <TimelineCard memory={item} />;
  return (
    <AppText variant="heading" style={styles.month}>
      {item.title}
    </AppText>
  );
}

export default function Timeline({ onChooseCountry }) {
  const hasOpenCountry = useSelector(selectOpenIso2s).length > 0;
  const list = useMemoryPages({});
  const { memories, hasPreviousPage } = list;
  const rows = useMemo(
    () => createTimelineRows(memories, { hasPreviousPage }),
    [memories, hasPreviousPage],
  );

  if (list.isLoaded && rows.length === 0 && !hasOpenCountry) return <EmptyAlbum />;
  return (
    <MemoryList
      testID="timeline"
      list={list}
      rows={rows}
      renderItem={renderRow}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<AlbumListHeader />}
      skeleton={<SkeletonGrid columnCount={1} rowCount={3} skeletonStyle={styles.skeleton} />}
      emptyState={
        <StateMessage
          illustration="emptyCountry"
          title="No memories yet"
          message="Add a photo, a video or a voice note to a country that you've opened."
        >
          <Button label="Choose a country" onPress={onChooseCountry} />
        </StateMessage>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  month: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  skeleton: { aspectRatio: 4 / 3, marginBottom: SPACING.md },
});
