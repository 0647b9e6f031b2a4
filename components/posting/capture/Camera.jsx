import { useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { toastShown } from '../../../store/ui';
import { addCapture } from '../../../store/uploads/drafts';
import { selectDraftItems } from '../../../store/uploads/selectors';
import Button from '../../Button';
import PermissionState from '../../PermissionState';
import Screen from '../../Screen';
import ScreenHeader from '../../ScreenHeader';
import StateMessage from '../../StateMessage';
import { useCameraCapture } from './useCameraCapture';
import { usePermission } from './usePermission';
import { useRecordingGuard } from './useRecordingGuard';
import Viewfinder from './Viewfinder';

/** Takes any number of photos and videos into the draft of `target`. */
export default function Camera({ target, onClose }) {
  const dispatch = useDispatch();
  const items = useSelector((state) => selectDraftItems(state, target.iso2));
  const cameraRef = useRef(null);
  const [mode, setMode] = useState('photo');
  const [hasFailed, setHasFailed] = useState(false);
  const cameraPermission = usePermission('camera');
  const microphonePermission = usePermission('microphone', mode === 'video');
  const soundPermission = mode === 'video' ? microphonePermission : 'granted';

  const capture = useCameraCapture({
    cameraRef,
    onCaptured: (file) => dispatch(addCapture(target, file)),
    onError: (message) => dispatch(toastShown(message)),
  });
  const leaveCamera = useRecordingGuard({
    phase: capture.phase,
    onStop: capture.stopRecording,
    onClose,
  });

  function renderErrorState() {
    if (cameraPermission === 'denied') return <PermissionState permission="camera" />;
    if (soundPermission === 'denied') {
      return (
        <PermissionState permission="microphone">
          <Button
            label="Take a photo instead"
            variant="secondary"
            onPress={() => setMode('photo')}
          />
        </PermissionState>
      );
    }
    if (!hasFailed) return null;
    return (
      <StateMessage
        illustration="error"
        title="The camera didn't start"
        message="Another app may be using it."
      >
        <Button label="Try again" icon="refresh" onPress={() => setHasFailed(false)} />
      </StateMessage>
    );
  }

  const errorState = renderErrorState();
  if (errorState) {
    return (
      <Screen>
        <ScreenHeader title="Camera" onBack={onClose} />
        {errorState}
      </Screen>
    );
  }
  return (
    <Viewfinder
      cameraRef={cameraRef}
      capture={capture}
      mode={mode}
      isPermitted={cameraPermission === 'granted' && soundPermission === 'granted'}
      items={items}
      onChangeMode={setMode}
      onError={() => setHasFailed(true)}
      onBack={leaveCamera}
    />
  );
}
