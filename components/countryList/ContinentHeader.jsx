import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../utils/theme';
import AppText from '../AppText';
import ProgressBar from '../ProgressBar';

export default function ContinentHeader({ continent, openCount, countryCount }) {
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <AppText variant="heading">{continent}</AppText>
        <AppText variant="caption" color="textSecondary">
          {`${openCount} of ${countryCount} opened`}
        </AppText>
      </View>
      <ProgressBar label={`Opened in ${continent}`} progress={openCount / countryCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, padding: SPACING.lg, paddingBottom: SPACING.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
