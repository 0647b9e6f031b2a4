import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatNumber } from '../../utils/text';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../../utils/theme';
import Skeleton from '../Skeleton';
import { CARD_HEIGHT, CARD_WIDTH } from './cardLayout';
import MapCard from './MapCard';

// The header, the Share button and the gaps around the card.
const CONTROLS_HEIGHT = 156;

function describeCard({ names, statistics }) {
  const figures = statistics.map(({ count, label }) => `${formatNumber(count)} ${label}`);
  return `Map card of ${names.join(' and ')}: ${figures.join(', ')}`;
}

/** The card at the largest size that leaves the screen's controls in view. */
export default function CardPreview({ content }) {
  const window = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const availableWidth = window.width - 2 * SPACING.lg;
  const availableHeight = window.height - top - bottom - CONTROLS_HEIGHT;
  const scale = Math.min(availableWidth / CARD_WIDTH, availableHeight / CARD_HEIGHT);
  const width = Math.floor(CARD_WIDTH * scale);

  return (
    <View style={styles.container}>
      {content ? (
        <View accessible role="img" aria-label={describeCard(content)} style={styles.frame}>
          <MapCard content={content} width={width} />
        </View>
      ) : (
        <Skeleton style={{ width, height: CARD_HEIGHT * scale, borderRadius: RADIUS.large }} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  frame: {
    overflow: 'hidden',
    borderRadius: RADIUS.large,
    borderCurve: 'continuous',
    boxShadow: FLOATING_SHADOW,
  },
});
