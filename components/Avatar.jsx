import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { getInitial } from '../utils/text';
import { FONTS, useTheme } from '../utils/theme';
import AppText from './AppText';

/** A person's picture over their initial. `color` is 'accent' for the user or 'partner'. */
export default function Avatar({ person, color, size = 32, hasBorder = false, style }) {
  const { colors } = useTheme();
  const circleStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    borderWidth: hasBorder ? Math.max(2, size / 24) : 0,
    backgroundColor: colors[color],
  };
  const initialStyle = { fontFamily: FONTS.black, fontSize: size * 0.42, lineHeight: size * 0.56 };

  return (
    <View aria-hidden style={[styles.circle, circleStyle, style]}>
      <AppText color="onAccent" allowFontScaling={false} style={initialStyle}>
        {getInitial(person?.displayName ?? '')}
      </AppText>
      {person?.avatarUrl && (
        <Image
          accessibilityLabel=""
          source={{ uri: person.avatarUrl, cacheKey: person.avatarKey }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: '#FFFFFF',
  },
});
