import { StyleSheet, useWindowDimensions } from 'react-native';
import { LIMITS_SUMMARY } from '../../utils/posting/limits';
import { SPACING } from '../../utils/theme';
import AppText from '../AppText';
import Landmark from '../artwork/Landmark';
import Card from '../Card';

export default function EmptyDraft({ country }) {
  const { height } = useWindowDimensions();
  return (
    <Card style={styles.card}>
      <Landmark iso2={country.iso2} size={Math.round(height / 8)} />
      <AppText variant="bodyBold" align="center">
        Add a memory of {country.name}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center" style={styles.limits}>
        {LIMITS_SUMMARY}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.lg },
  limits: { maxWidth: 280 },
});
