import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { getCountry } from '../../utils/countries';
import { formatCount } from '../../utils/text';
import { SPACING } from '../../utils/theme';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import ItemThumbnail from './ItemThumbnail';

/** Leads back to the draft that holds `items`, which all belong to one country. */
export default function DraftLink({ items }) {
  const { iso2, name } = getCountry(items[0].iso2);
  const title = `Draft for ${name}`;
  const subtitle = `${formatCount(items.length, 'memory', 'memories')} not posted yet`;
  return (
    <Card
      aria-label={`${title}, ${subtitle}`}
      onPress={() => router.navigate(`/countries/${iso2}/post`)}
      style={styles.card}
    >
      <ItemThumbnail item={items[0]} style={styles.thumbnail} />
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
      <Icon name="chevron-forward" color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  thumbnail: { width: 44, height: 44, borderRadius: SPACING.md },
  text: { flex: 1 },
});
