import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatDuration } from '../../../utils/dates';
import { MAX_VOICE_DURATION_SEC } from '../../../utils/posting/limits';
import { SPACING } from '../../../utils/theme';
import AppText from '../../AppText';
import Card from '../../Card';
import Chip from '../../Chip';
import Waveform from '../../memory/Waveform';
import ProgressBar from '../../ProgressBar';
import ShutterButton from './ShutterButton';

const LIVE_BAR_COUNT = 40;
const SILENT_LEVELS = Array(LIVE_BAR_COUNT).fill(0);

/** The timer, live level and record button for the state that `useVoiceRecording` returns. */
export default function RecorderPanel({ recording }) {
  const { bottom } = useSafeAreaInsets();
  const { phase, durationSec, levels, startRecording, stopRecording } = recording;
  const isRecording = phase === 'recording';
  const recentLevels = [...SILENT_LEVELS, ...levels.slice(-LIVE_BAR_COUNT)].slice(-LIVE_BAR_COUNT);

  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACING.xl }]}>
      <Card style={styles.card}>
        <Chip
          icon={isRecording ? 'radio-button-on' : 'mic'}
          label={isRecording ? 'Recording' : 'Ready'}
          color={isRecording ? 'accent' : 'partner'}
          style={styles.chip}
        />
        <AppText role="timer" variant="display" align="center" style={styles.timer}>
          {formatDuration(durationSec)}
        </AppText>
        <Waveform
          samples={recentLevels}
          barCount={LIVE_BAR_COUNT}
          progress={isRecording ? 1 : 0}
          height={88}
        />
        <View style={styles.limit}>
          <ProgressBar progress={durationSec / MAX_VOICE_DURATION_SEC} label="Time used" />
          <AppText variant="caption" color="textSecondary" align="center">
            Stops by itself at {formatDuration(MAX_VOICE_DURATION_SEC)}
          </AppText>
        </View>
      </Card>
      <View style={styles.controls}>
        <ShutterButton
          label={isRecording ? 'Stop recording' : 'Start recording'}
          shape={isRecording ? 'stop' : 'record'}
          ringColor="switchTrack"
          disabled={phase === 'busy'}
          onPress={isRecording ? stopRecording : startRecording}
        />
        <AppText variant="caption" color="textSecondary" align="center">
          {isRecording ? 'You can listen before you post' : 'Tap to record'}
        </AppText>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.lg, padding: SPACING.lg },
  card: { marginVertical: 'auto', gap: SPACING.lg, padding: SPACING.xl },
  chip: { alignSelf: 'center' },
  timer: { fontSize: 56, lineHeight: 62, fontVariant: ['tabular-nums'] },
  limit: { gap: SPACING.sm },
  controls: { alignItems: 'center', gap: SPACING.sm },
});
