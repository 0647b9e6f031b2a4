import { View } from 'react-native';
import { getTint, useTheme } from '../../utils/theme';
import Landmark from '../artwork/Landmark';
import CountryShape from '../map/CountryShape';

const FOIL_COLOR = '#C9CED7';

/** A country's foil outline on the sea, or its landmark once it is open. */
export default function CountryTile({ country, isOpen, size }) {
  const { colors } = useTheme();
  const style = {
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size * 0.28,
    borderCurve: 'continuous',
    backgroundColor: isOpen ? getTint(colors, country.color, 35) : colors.deepOceanGradient[1],
  };
  return (
    <View aria-hidden style={style}>
      {isOpen ? (
        <Landmark iso2={country.iso2} size={Math.round(size * 0.84)} />
      ) : (
        <CountryShape
          iso2={country.iso2}
          size={Math.round(size * 0.74)}
          fill={FOIL_COLOR}
          stroke={colors.onOcean}
        />
      )}
    </View>
  );
}
