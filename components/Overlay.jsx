import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../utils/theme';

/** Stacks its children at the top of the window, above every screen. */
export default function Overlay({ children }) {
  const { top } = useSafeAreaInsets();
  return <View style={[styles.overlay, { top: top + SPACING.sm }]}>{children}</View>;
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
