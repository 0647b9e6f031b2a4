import { router } from 'expo-router';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import CountryAlbumHeader from '../../../components/album/CountryAlbumHeader';
import EmptyCountryAlbum from '../../../components/album/EmptyCountryAlbum';
import FloatingHeader, {
  useHeaderHeight,
  useHeaderOverlap,
} from '../../../components/album/FloatingHeader';
import MemoryList from '../../../components/album/MemoryList';
import MemoryTile, { TILE_MARGIN } from '../../../components/album/MemoryTile';
import SkeletonGrid from '../../../components/album/SkeletonGrid';
import { useMemoryPages } from '../../../components/album/useMemoryPages';
import IconButton from '../../../components/IconButton';
import withCountryParam from '../../../components/withCountryParam';
import { api } from '../../../store/api';
import { selectCountryProgress } from '../../../store/countryProgress';
import { FLOATING_SHADOW, RADIUS, SPACING, createThemedStyles } from '../../../utils/theme';

const COLUMN_COUNT = 3;
const GRID_PADDING = SPACING.lg - TILE_MARGIN;
const ADD_BUTTON_SIZE = 60;

const renderTile = ({ item }) => <MemoryTile memory={item} />;

function CountryAlbumScreen({ country }) {
  const { iso2 } = country;
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const headerHeight = useHeaderHeight();
  const { isOverContent, handleScroll } = useHeaderOverlap(headerHeight + SPACING.xxl);
  const openedAt = useSelector((state) => selectCountryProgress(state, iso2).openedAt);
  const tripsQuery = api.useListTripsQuery({ iso2 });
  const list = useMemoryPages({ iso2 });

  return (
    <View style={styles.screen}>
      <MemoryList
        testID="country-album"
        list={list}
        numColumns={COLUMN_COUNT}
        renderItem={renderTile}
        contentContainerStyle={styles.content}
        bottomInset={bottom + SPACING.lg + ADD_BUTTON_SIZE}
        progressViewOffset={headerHeight}
        onScroll={handleScroll}
        onRefresh={() => Promise.all([list.refetch(), tripsQuery.refetch()])}
        ListHeaderComponent={
          <CountryAlbumHeader
            country={country}
            openedAt={openedAt}
            tripsQuery={tripsQuery}
            gridPadding={GRID_PADDING}
          />
        }
        skeleton={
          <SkeletonGrid columnCount={COLUMN_COUNT} rowCount={3} skeletonStyle={styles.skeleton} />
        }
        emptyState={<EmptyCountryAlbum isOpen={Boolean(openedAt)} />}
      />
      <FloatingHeader title={country.name} isOpaque={isOverContent} />
      {openedAt && (
        <IconButton
          icon="add"
          label="Add memory"
          variant="primary"
          size={ADD_BUTTON_SIZE}
          onPress={() => router.navigate(`/countries/${iso2}/post`)}
          style={[styles.addButton, { bottom: bottom + SPACING.lg }]}
        />
      )}
    </View>
  );
}

export default withCountryParam(CountryAlbumScreen);

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { paddingHorizontal: GRID_PADDING },
  skeleton: { aspectRatio: 1, margin: TILE_MARGIN, borderRadius: RADIUS.small },
  addButton: { position: 'absolute', right: SPACING.lg, boxShadow: FLOATING_SHADOW },
}));
