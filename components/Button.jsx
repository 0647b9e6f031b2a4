import { ActivityIndicator } from 'react-native';
import {
  MIN_TOUCH_SIZE,
  OUTLINE_WIDTH,
  RADIUS,
  SPACING,
  createThemedStyles,
  useTheme,
} from '../utils/theme';
import AppPressable from './AppPressable';
import AppText from './AppText';
import Icon from './Icon';

const CONTENT_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  destructive: 'accent',
  plain: 'accent',
  onOcean: 'onOcean',
  disabled: 'textSecondary',
};

/** A pill button. `variant` is primary, secondary, destructive, plain or onOcean. */
export default function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  disabled = false,
  onPress,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const contentColor = CONTENT_COLORS[disabled ? 'disabled' : variant];
  const variantStyle = disabled && variant !== 'plain' ? styles.disabled : styles[variant];

  return (
    <AppPressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, isCompact && styles.compact, variantStyle, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={contentColor} />}
      <AppText
        variant={isCompact ? 'label' : 'bodyBold'}
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => {
  const raisedSurface = {
    backgroundColor: colors.surfaceSecondary,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    boxShadow: `inset 0px 2px 0px ${colors.topLight}`,
  };
  return {
    button: {
      minHeight: 54,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.xl,
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.pill,
    },
    compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg },
    label: { flexShrink: 1 },
    primary: {
      backgroundColor: colors.accent,
      boxShadow: 'inset 0px 2px 0px rgba(255, 255, 255, 0.3), 0px 4px 12px rgba(196, 43, 64, 0.25)',
    },
    secondary: raisedSurface,
    destructive: raisedSurface,
    onOcean: {
      backgroundColor: colors.oceanOverlay,
      boxShadow: 'inset 0px 1.5px 0px rgba(255, 255, 255, 0.2)',
    },
    disabled: { backgroundColor: colors.surfaceSecondary },
  };
});
