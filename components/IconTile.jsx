import { View } from 'react-native';
import { getTint, useTheme } from '../utils/theme';
import Icon from './Icon';

/** An icon on a rounded tile of its own tint. `color` is a key of the theme's colors. */
export default function IconTile({ icon, color = 'accent', size = 32 }) {
  const { colors } = useTheme();
  const style = {
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size * 0.3,
    borderCurve: 'continuous',
    backgroundColor: getTint(colors, colors[color], 14),
  };
  return (
    <View style={style}>
      <Icon name={icon} color={color} size={Math.round(size * 0.55)} />
    </View>
  );
}
