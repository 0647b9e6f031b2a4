import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING, createThemedStyles } from '../utils/theme';
import AppText from './AppText';
import Illustration from './artwork/Illustration';

/** A modal card, open while mounted. Its children are its content and buttons. */
export default function Dialog({ illustration, title, message, onClose, children }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const insetStyle = { paddingTop: top + SPACING.md, paddingBottom: bottom + SPACING.md };

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View style={[styles.backdrop, insetStyle]}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <ScrollView
          bounces={false}
          style={styles.card}
          contentContainerStyle={styles.content}
          onAccessibilityEscape={onClose}
        >
          {illustration && (
            <View style={styles.illustration}>
              <Illustration name={illustration} size={120} />
            </View>
          )}
          <AppText variant="heading" align="center">
            {title}
          </AppText>
          {message && (
            <AppText color="textSecondary" align="center">
              {message}
            </AppText>
          )}
          <View style={styles.body}>{children}</View>
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.backdrop,
  },
  card: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 380,
    borderRadius: RADIUS.large,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.dialog,
  },
  content: { gap: SPACING.sm, padding: 20, paddingTop: SPACING.xl },
  illustration: { alignItems: 'center' },
  body: { gap: SPACING.sm, marginTop: SPACING.sm },
}));
