import { Text } from 'react-native';
import { TEXT_VARIANTS, useTheme } from '../utils/theme';

const HEADING_VARIANTS = ['display', 'title', 'heading'];

/** `variant` is a key of TEXT_VARIANTS and `color` a key of the theme's colors. */
export default function AppText({ variant = 'body', color = 'text', align, style, ...props }) {
  const { colors } = useTheme();
  const isHeading = HEADING_VARIANTS.includes(variant);
  return (
    <Text
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={isHeading ? 1.3 : 2}
      style={[TEXT_VARIANTS[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
