import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../utils/theme';
import AppText from '../AppText';
import Card from '../Card';
import IconTile from '../IconTile';

/** A card of short paragraphs. Each of `facts` is `{ icon, color, title, text }`. */
export default function FactList({ facts }) {
  return (
    <Card style={styles.card}>
      {facts.map(({ icon, color, title, text }) => (
        <View key={title} accessible style={styles.fact}>
          <IconTile icon={icon} color={color} />
          <View style={styles.text}>
            <AppText variant="label">{title}</AppText>
            <AppText variant="caption" color="textSecondary">
              {text}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg },
  fact: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});
