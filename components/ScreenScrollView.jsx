import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../utils/theme';

// Leaves room above the keyboard for a field's error and the button below it.
const KEYBOARD_OFFSET = 110;

/** A screen's padded, scrolling content. It stays clear of the keyboard and the home bar. */
export default function ScreenScrollView({ contentStyle, children }) {
  const { bottom } = useSafeAreaInsets();
  const paddingStyle = {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: bottom + SPACING.lg,
  };
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[paddingStyle, contentStyle]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
