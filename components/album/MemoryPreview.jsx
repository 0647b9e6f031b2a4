import { View } from 'react-native';
import { formatDuration } from '../../utils/dates';
import { KIND_ICONS } from '../../utils/memoryKinds';
import { createThemedStyles, getTint } from '../../utils/theme';
import Icon from '../Icon';
import MediaBadge from '../memory/MediaBadge';
import Thumbnail from '../memory/Thumbnail';
import Waveform from '../memory/Waveform';

/** A memory as a picture for lists: its thumbnail or waveform, and its duration. */
export default function MemoryPreview({ memory, badgeInset, style, children }) {
  const styles = useStyles();
  const isVoice = memory.kind === 'voice';
  return (
    <View style={[styles.preview, isVoice && styles.voice, style]}>
      {isVoice ? (
        <Waveform samples={memory.waveform} progress={1} barCount={11} style={styles.waveform} />
      ) : (
        <>
          <Icon name={KIND_ICONS[memory.kind]} size={26} color="switchTrack" />
          <Thumbnail mediaKey={memory.thumbnailKey} url={memory.thumbnailUrl} />
        </>
      )}
      {memory.kind !== 'photo' && (
        <MediaBadge
          icon={isVoice ? 'mic' : 'play'}
          label={formatDuration(memory.durationSec ?? 0)}
          style={{ left: badgeInset, bottom: badgeInset }}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceSecondary,
  },
  voice: { backgroundColor: getTint(colors, colors.accent) },
  waveform: { width: 64 },
}));
