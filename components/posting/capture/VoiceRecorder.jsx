import { useDispatch } from 'react-redux';
import { toastShown } from '../../../store/ui';
import { addCapture } from '../../../store/uploads/drafts';
import PermissionState from '../../PermissionState';
import Screen from '../../Screen';
import ScreenHeader from '../../ScreenHeader';
import RecorderPanel from './RecorderPanel';
import { usePermission } from './usePermission';
import { useRecordingGuard } from './useRecordingGuard';
import { useVoiceRecording } from './useVoiceRecording';

/** Records one voice note into the draft of `target`, where it can be played, and closes. */
export default function VoiceRecorder({ target, onClose }) {
  const dispatch = useDispatch();
  const permission = usePermission('microphone');
  const recording = useVoiceRecording({
    onRecorded: (capture) => dispatch(addCapture(target, capture)).finally(onClose),
    onError: (message) => dispatch(toastShown(message)),
  });
  const leaveRecorder = useRecordingGuard({
    phase: recording.phase,
    onStop: recording.stopRecording,
    onClose,
  });

  return (
    <Screen>
      <ScreenHeader title="Voice note" onBack={leaveRecorder} />
      {permission === 'denied' && <PermissionState permission="microphone" />}
      {permission === 'granted' && <RecorderPanel recording={recording} />}
    </Screen>
  );
}
