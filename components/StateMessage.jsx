import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { SPACING } from '../utils/theme';
import AppText from './AppText';
import Illustration from './artwork/Illustration';

const MAX_ILLUSTRATION_SIZE = 180;

/** Fills its parent with an illustration, an explanation and the buttons given as children. */
export default function StateMessage({ illustration, title, message, children }) {
  const { height } = useWindowDimensions();
  const illustrationSize = Math.round(Math.min(MAX_ILLUSTRATION_SIZE, height / 4.5));
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Illustration name={illustration} size={illustrationSize} />
      <AppText variant="heading" align="center" style={styles.text}>
        {title}
      </AppText>
      {message && (
        <AppText color="textSecondary" align="center" style={styles.text}>
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  text: { maxWidth: 300 },
  actions: { minWidth: 220, gap: SPACING.sm, marginTop: SPACING.md },
});
