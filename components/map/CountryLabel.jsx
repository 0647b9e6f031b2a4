import { StyleSheet, Text, View } from 'react-native';
import { LABEL_FONT_SIZE, LABEL_LETTER_SPACING, LABEL_LINE_HEIGHT } from '../../utils/map/labels';
import { FONTS } from '../../utils/theme';
import { useMapColors } from './mapColors';

/** A country's name. A tag has its own backing, since it may lie over both land and sea. */
export default function CountryLabel({ text, width, height, isOpen, isTag }) {
  const colors = useMapColors();
  const landColor = isOpen ? colors.onHighlight : colors.label;
  const color = isTag ? colors.onOcean : landColor;
  return (
    <View style={[styles.box, isTag && styles.backing, { width, height }]}>
      <Text allowFontScaling={false} style={[styles.text, { color }]}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  backing: { borderRadius: 8, backgroundColor: 'rgba(11, 27, 46, 0.62)' },
  text: {
    // The box has an estimated width, which must not wrap the text.
    marginHorizontal: -LABEL_FONT_SIZE,
    fontFamily: FONTS.bold,
    fontSize: LABEL_FONT_SIZE,
    lineHeight: LABEL_LINE_HEIGHT,
    letterSpacing: LABEL_LETTER_SPACING,
    textAlign: 'center',
  },
});
