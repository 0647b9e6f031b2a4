import { StyleSheet } from 'react-native';
import { SPACING } from '../../utils/theme';
import Card from '../Card';
import IconButton from '../IconButton';
import VoicePlayer from '../memory/VoicePlayer';
import { useFileUri } from './useFileUri';

export default function DraftVoiceNote({ item, onRemove }) {
  const uri = useFileUri(item.mediaPath);
  return (
    <Card style={styles.card}>
      <VoicePlayer
        uri={uri}
        samples={item.waveform}
        durationSec={item.durationSec}
        style={styles.player}
      />
      <IconButton icon="trash-outline" label="Remove voice note" onPress={onRemove} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  player: { flex: 1 },
});
