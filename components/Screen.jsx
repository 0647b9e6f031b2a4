import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../utils/theme';

/** The root of a screen. It clears the status bar and leaves the bottom inset to its content. */
export default function Screen({ style, ...props }) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View
      style={[{ flex: 1, paddingTop: top, backgroundColor: colors.background }, style]}
      {...props}
    />
  );
}
