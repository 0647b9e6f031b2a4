import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../utils/theme';
import Landmark from '../artwork/Landmark';
import Card from '../Card';
import VoicePlayer from './VoicePlayer';

/** A voice note in the space of a picture: its country's landmark above its player. */
export default function VoiceNote({ memory, landmarkSize }) {
  return (
    <View style={styles.column}>
      <Landmark iso2={memory.iso2} size={landmarkSize} />
      <Card style={styles.card}>
        <VoicePlayer memory={memory} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.lg },
  card: { alignSelf: 'stretch', padding: SPACING.md, paddingRight: SPACING.lg },
});
