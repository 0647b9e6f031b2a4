import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../utils/theme';

/** A decorative Ionicons glyph. `color` is a key of the theme's colors. */
export default function Icon({ name, size = 20, color = 'text', style }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
