import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../utils/text';
import { lightColors } from '../../utils/theme/colors';
import Logo from '../artwork/Logo';
import CoupleAvatars from '../CoupleAvatars';
import StaticMap from '../map/StaticMap';
import CardLandmarks from './CardLandmarks';
import { CARD_HEIGHT, CARD_WIDTH, getTitleLayout } from './cardLayout';
import CardText from './CardText';

const MAP_HEIGHT = 190;

function Statistic({ count, label, scale }) {
  return (
    <View style={styles.statistic}>
      <CardText size={38 * scale} font="black" color="highlight">
        {formatNumber(count)}
      </CardText>
      <CardText size={15 * scale} font="regular">
        {label}
      </CardText>
    </View>
  );
}

/** The card at any `width`. `content` comes from useCardContent. */
export default function MapCard({ content, width }) {
  const scale = width / CARD_WIDTH;
  const title = getTitleLayout(content.names);
  const sizeStyle = {
    width,
    height: Math.round(CARD_HEIGHT * scale),
    paddingTop: 24 * scale,
    paddingBottom: 16 * scale,
  };
  const insetStyle = { paddingHorizontal: 16 * scale };

  return (
    // The shared image has the same sea in both themes.
    <LinearGradient colors={lightColors.deepOceanGradient} style={[styles.card, sizeStyle]}>
      <View style={[styles.heading, insetStyle]}>
        <CoupleAvatars size={44 * scale} style={{ marginBottom: 6 * scale }} />
        {title.lines.map((line, index) => (
          <CardText key={index} size={title.fontSize * scale} font="black">
            {line}
          </CardText>
        ))}
      </View>
      <StaticMap
        region="world"
        width={width}
        height={MAP_HEIGHT * scale}
        openIso2s={content.openIso2s}
      />
      <CardLandmarks openIso2s={content.openIso2s} scale={scale} />
      <View style={[styles.row, insetStyle]}>
        {content.statistics.map((statistic) => (
          <Statistic key={statistic.label} {...statistic} scale={scale} />
        ))}
      </View>
      <View style={[styles.row, { gap: 4 * scale }]}>
        <Logo size={22 * scale} />
        <CardText size={13 * scale} color="onOceanSecondary">
          Twofoil
        </CardText>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'space-between' },
  heading: { alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  statistic: { flex: 1, alignItems: 'center' },
});
