import { Platform, Pressable, StyleSheet } from 'react-native';
import { useTheme } from '../utils/theme';

/** A Pressable with the platform's feedback: a ripple on Android and opacity elsewhere. */
export default function AppPressable({ style, ...props }) {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      android_ripple={{ color: colors.ripple, foreground: true }}
      style={({ pressed }) => [
        Platform.OS === 'android' ? styles.rippleClip : pressed && styles.pressed,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  rippleClip: { overflow: 'hidden' },
  pressed: { opacity: 0.7 },
});
