import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../utils/theme';
import AppText from '../AppText';
import Illustration from '../artwork/Illustration';
import Card from '../Card';
import StateMessage from '../StateMessage';
import { TILE_MARGIN } from './MemoryTile';

export default function EmptyCountryAlbum({ isOpen }) {
  if (!isOpen) {
    return (
      <StateMessage
        illustration="emptyAlbum"
        title="Open this country together first"
        message="Its album starts once you have both scratched it."
      />
    );
  }
  return (
    <Card style={styles.card}>
      <Illustration name="emptyCountry" size={96} />
      <View style={styles.text}>
        <AppText variant="bodyBold">No memories yet</AppText>
        <AppText variant="caption" color="textSecondary">
          Tap the plus to add a photo, a video or a voice note.
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    margin: TILE_MARGIN,
    padding: SPACING.md,
  },
  text: { flex: 1, gap: 2 },
});
