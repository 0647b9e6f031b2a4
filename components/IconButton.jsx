import { MIN_TOUCH_SIZE, OUTLINE_WIDTH, createThemedStyles } from '../utils/theme';
import AppPressable from './AppPressable';
import Icon from './Icon';

const ICON_COLORS = { primary: 'onAccent', secondary: 'text', onOcean: 'onOcean' };

/** A round button whose `label` is read by screen readers. `variant` is a key of ICON_COLORS. */
export default function IconButton({
  icon,
  label,
  variant = 'secondary',
  size = MIN_TOUCH_SIZE,
  disabled = false,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <AppPressable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: size, height: size, borderRadius: size / 2 },
        styles[variant],
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      <Icon name={icon} size={Math.round(size / 2.1)} color={ICON_COLORS[variant]} />
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  primary: {
    backgroundColor: colors.accent,
    boxShadow: 'inset 0px 2px 0px rgba(255, 255, 255, 0.3)',
  },
  secondary: {
    backgroundColor: colors.surfaceSecondary,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    boxShadow: `inset 0px 1.5px 0px ${colors.topLight}`,
  },
  onOcean: {
    backgroundColor: colors.oceanOverlay,
    borderWidth: OUTLINE_WIDTH,
    borderColor: 'rgba(255, 255, 255, 0.2)',
  },
  disabled: { opacity: 0.4 },
}));
