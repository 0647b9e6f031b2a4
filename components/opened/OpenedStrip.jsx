import { useEffect, useRef } from 'react';
import { FlatList, View, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { getCountry } from '../../utils/countries';
import { RADIUS, SPACING, createThemedStyles } from '../../utils/theme';
import AppPressable from '../AppPressable';
import AppText from '../AppText';
import Landmark from '../artwork/Landmark';

const THUMBNAIL_SIZE = 52;
const LANDMARK_SIZE = 38;
const ITEM_LENGTH = THUMBNAIL_SIZE + SPACING.sm;

function getItemLayout(_iso2s, index) {
  return { index, length: ITEM_LENGTH, offset: SPACING.md + index * ITEM_LENGTH };
}

/** Every country that opened while the user was away, at a glance. A press selects one. */
export default function OpenedStrip({ iso2s, selectedIndex, onSelect }) {
  const styles = useStyles();
  const listRef = useRef(null);
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    // scrollToIndex cannot centre an item before the list has been laid out.
    const centerOffset = getItemLayout(null, selectedIndex).offset + (ITEM_LENGTH - width) / 2;
    listRef.current.scrollToOffset({
      offset: Math.max(0, centerOffset),
      animated: !isMotionReduced,
    });
  }, [selectedIndex, width, isMotionReduced]);

  return (
    <View style={styles.strip}>
      <AppText variant="label" color="onOcean" align="center" maxFontSizeMultiplier={1.3}>
        {`${iso2s.length} countries opened · ${selectedIndex + 1} of ${iso2s.length}`}
      </AppText>
      <FlatList
        ref={listRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        data={iso2s}
        extraData={selectedIndex}
        keyExtractor={(iso2) => iso2}
        getItemLayout={getItemLayout}
        contentContainerStyle={styles.content}
        renderItem={({ item: iso2, index }) => (
          <AppPressable
            aria-label={getCountry(iso2).name}
            onPress={() => onSelect(index)}
            style={[styles.thumbnail, index === selectedIndex && styles.selectedThumbnail]}
          >
            <Landmark iso2={iso2} size={LANDMARK_SIZE} />
          </AppPressable>
        )}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { zIndex: 1, gap: SPACING.sm, paddingTop: SPACING.sm },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.md },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    marginHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    borderCurve: 'continuous',
    borderWidth: 2,
    borderColor: 'rgba(255, 255, 255, 0.16)',
    backgroundColor: colors.deepOceanGradient[1],
  },
  selectedThumbnail: { borderColor: colors.highlight },
}));
