import { StyleSheet, View } from 'react-native';
import { getCountry } from '../../utils/countries';
import { RADIUS } from '../../utils/theme';
import { lightColors } from '../../utils/theme/colors';
import Landmark from '../artwork/Landmark';
import { getLandmarkLayout } from './cardLayout';
import CardText from './CardText';

const LOCKED_SAMPLE_ISO2S = ['IT', 'FR', 'JP', 'EG', 'IN'];
const LOCKED_SAMPLE_SIZE = 50;
const NAMED_CELL_WIDTH = 108;
// A longer name wraps after its middle word.
const MAX_NAME_LINE_LENGTH = 18;

function splitCountryName(name) {
  if (name.length <= MAX_NAME_LINE_LENGTH) return [name];
  const words = name.split(' ');
  const middleIndex = Math.ceil(words.length / 2);
  return [words.slice(0, middleIndex).join(' '), words.slice(middleIndex).join(' ')];
}

function LockedLandmarks({ scale }) {
  return (
    <View style={[styles.column, { gap: 6 * scale }]}>
      <View style={[styles.row, { gap: 4 * scale }]}>
        {LOCKED_SAMPLE_ISO2S.map((iso2) => (
          <Landmark key={iso2} iso2={iso2} size={LOCKED_SAMPLE_SIZE * scale} grayscale />
        ))}
      </View>
      <CardText size={13 * scale}>The whole world is still ahead of us</CardText>
    </View>
  );
}

function LandmarkCell({ iso2, size, hasName, scale }) {
  const nameLines = hasName ? splitCountryName(getCountry(iso2).name) : [];
  return (
    <View style={[styles.column, hasName && { width: NAMED_CELL_WIDTH * scale }]}>
      <Landmark iso2={iso2} size={size * scale} />
      {nameLines.map((line) => (
        <CardText key={line} size={11 * scale}>
          {line}
        </CardText>
      ))}
    </View>
  );
}

/** The landmarks of the open countries, or a few in gray while there is none. */
export default function CardLandmarks({ openIso2s, scale }) {
  if (openIso2s.length === 0) return <LockedLandmarks scale={scale} />;

  const { rows, size, hasNames, hiddenCount } = getLandmarkLayout(openIso2s);
  const counterSize = (size - 4) * scale;
  return (
    <View style={[styles.column, { gap: 2 * scale }]}>
      {rows.map((iso2s, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap: 2 * scale }]}>
          {iso2s.map((iso2) => (
            <LandmarkCell key={iso2} iso2={iso2} size={size} hasName={hasNames} scale={scale} />
          ))}
          {hiddenCount > 0 && rowIndex === rows.length - 1 && (
            <View
              style={[
                styles.counter,
                { width: counterSize, height: counterSize, margin: 2 * scale },
              ]}
            >
              <CardText size={11 * scale} font="black">{`+${hiddenCount}`}</CardText>
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center' },
  row: { flexDirection: 'row' },
  counter: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: lightColors.oceanOverlay,
  },
});
