import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { api } from '../../store/api';
import { SPACING } from '../../utils/theme';
import ErrorState from '../ErrorState';
import AlbumListHeader from './AlbumListHeader';
import CountryCard, { CARD_MARGIN } from './CountryCard';
import EmptyAlbum from './EmptyAlbum';
import SkeletonGrid from './SkeletonGrid';
import { usePullToRefresh } from './usePullToRefresh';

const COLUMN_COUNT = 2;
// A newly opened country goes first, and must not be inserted above the visible area.
const POSITION_OPTIONS = { disabled: true };

const renderCard = ({ item }) => <CountryCard entry={item} />;

/** The Album tab's "By country" view. */
export default function CountryGrid() {
  const { currentData, error, refetch } = api.useListAlbumCountriesQuery();
  const refreshProps = usePullToRefresh(refetch);

  if (currentData?.countries.length === 0) return <EmptyAlbum />;
  return (
    <FlashList
      data={currentData?.countries}
      numColumns={COLUMN_COUNT}
      keyExtractor={({ iso2 }) => iso2}
      renderItem={renderCard}
      maintainVisibleContentPosition={POSITION_OPTIONS}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<AlbumListHeader style={styles.header} />}
      ListEmptyComponent={
        error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <SkeletonGrid columnCount={COLUMN_COUNT} rowCount={3} skeletonStyle={styles.skeleton} />
        )
      }
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg - CARD_MARGIN, paddingBottom: SPACING.lg },
  header: { marginHorizontal: CARD_MARGIN },
  skeleton: { aspectRatio: 0.9, margin: CARD_MARGIN },
});
