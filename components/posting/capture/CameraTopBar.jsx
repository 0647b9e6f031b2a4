import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../../utils/dates';
import { MAX_CAPTURE_DURATION_SEC } from '../../../utils/posting/limits';
import { RADIUS, SPACING } from '../../../utils/theme';
import AppText from '../../AppText';
import IconButton from '../../IconButton';
import { RECORD_COLOR } from './ShutterButton';

export default function CameraTopBar({ mode, capture, isFlashOn, onToggleFlash, onBack }) {
  return (
    <View style={styles.bar}>
      <IconButton icon="chevron-back" label="Back" variant="onOcean" onPress={onBack} />
      {mode === 'video' && (
        <View style={styles.timer}>
          {capture.phase === 'recording' && <View style={styles.recordingDot} />}
          <AppText role="timer" variant="bodyBold" color="onOcean" style={styles.digits}>
            {formatDuration(capture.durationSec)} / {formatDuration(MAX_CAPTURE_DURATION_SEC)}
          </AppText>
        </View>
      )}
      <IconButton
        icon={isFlashOn ? 'flash' : 'flash-off'}
        label={isFlashOn ? 'Turn flash off' : 'Turn flash on'}
        variant="onOcean"
        onPress={onToggleFlash}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  timer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  recordingDot: { width: 10, height: 10, borderRadius: RADIUS.pill, backgroundColor: RECORD_COLOR },
  digits: { fontVariant: ['tabular-nums'] },
});
