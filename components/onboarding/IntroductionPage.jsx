import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { SPACING } from '../../utils/theme';
import AppText from '../AppText';
import Illustration from '../artwork/Illustration';

export default function IntroductionPage({ illustration, title, message }) {
  const { width, height } = useWindowDimensions();
  const illustrationSize = Math.round(Math.min(width * 0.78, height * 0.34));
  return (
    <ScrollView style={{ width }} contentContainerStyle={styles.content}>
      <Illustration name={illustration} size={illustrationSize} />
      <AppText variant="title" color="onOcean" align="center">
        {title}
      </AppText>
      <AppText color="onOceanSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
  },
  message: { maxWidth: 320 },
});
