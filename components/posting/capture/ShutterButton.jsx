import { View } from 'react-native';
import { RADIUS, useTheme } from '../../../utils/theme';
import AppPressable from '../../AppPressable';

const BUTTON_SIZE = 80;
export const RECORD_COLOR = '#F0384F';

const SHAPE_STYLES = {
  photo: { width: 62, height: 62, borderRadius: RADIUS.pill, backgroundColor: '#FFFFFF' },
  record: { width: 62, height: 62, borderRadius: RADIUS.pill, backgroundColor: RECORD_COLOR },
  stop: { width: 30, height: 30, borderRadius: 8, backgroundColor: RECORD_COLOR },
};

/** `shape` is 'photo', 'record' or 'stop', and `ringColor` a key of the theme's colors. */
export default function ShutterButton({ label, shape, ringColor, disabled, onPress }) {
  const { colors } = useTheme();
  const ringStyle = {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 4,
    borderColor: colors[ringColor],
  };
  return (
    <AppPressable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[ringStyle, disabled && { opacity: 0.4 }]}
    >
      <View style={SHAPE_STYLES[shape]} />
    </AppPressable>
  );
}
