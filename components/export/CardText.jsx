import { FONTS } from '../../utils/theme';
import AppText from '../AppText';

const LINE_HEIGHT_RATIO = 1.25;
const LETTER_SPACING_RATIO = -0.025;

/** One line on the card. It ignores the phone's text size, which would overflow the image. */
export default function CardText({ size, font = 'bold', color = 'onOcean', children }) {
  const style = {
    maxWidth: '100%',
    fontFamily: FONTS[font],
    fontSize: size,
    lineHeight: size * LINE_HEIGHT_RATIO,
    letterSpacing: size * LETTER_SPACING_RATIO,
  };
  return (
    <AppText
      allowFontScaling={false}
      adjustsFontSizeToFit
      numberOfLines={1}
      align="center"
      color={color}
      style={style}
    >
      {children}
    </AppText>
  );
}
