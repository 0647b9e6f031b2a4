import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Logo from '../components/artwork/Logo';
import { ABOUT_SECTIONS } from '../components/profile/aboutSections';
import FactList from '../components/profile/FactList';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import ScreenScrollView from '../components/ScreenScrollView';
import { SPACING } from '../utils/theme';

export default function AboutScreen() {
  return (
    <Screen>
      <ScreenHeader title="About" />
      <ScreenScrollView>
        <View style={styles.identity}>
          <Logo size={96} />
          <AppText variant="title">Twofoil</AppText>
          <AppText color="textSecondary">Version {Constants.expoConfig.version}</AppText>
        </View>
        {ABOUT_SECTIONS.map(({ title, facts }) => (
          <View key={title} style={styles.section}>
            <AppText role="heading" variant="label" color="textSecondary" style={styles.title}>
              {title}
            </AppText>
            <FactList facts={facts} />
          </View>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center' },
  section: { gap: SPACING.sm },
  title: { marginHorizontal: SPACING.lg },
});
