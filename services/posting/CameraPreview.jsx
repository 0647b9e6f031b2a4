import { CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { useImperativeHandle, useRef } from 'react';
import { Platform } from 'react-native';

// A minute at this rate is about 60 MB, well inside the size limit of a video.
const VIDEO_BITS_PER_SECOND = 8_000_000;
const H264_CODEC = 'avc1';

/**
 * `mode` is 'photo' or 'video'. Once `onReady` has fired, `ref` offers `takePhoto`, `recordVideo`
 * (which resolves when the recording ends) and `stopRecording`.
 */
export default function CameraPreview({ ref, mode, facing, isFlashOn, onReady, onError, style }) {
  const cameraRef = useRef(null);
  useKeepAwake();

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { uri } = await cameraRef.current.takePictureAsync();
      return { uri };
    },
    async recordVideo({ maxDurationSec }) {
      const options = { maxDuration: maxDurationSec, codec: H264_CODEC };
      const { uri } = await cameraRef.current.recordAsync(options);
      return { uri, contentType: uri.endsWith('.mov') ? 'video/quicktime' : 'video/mp4' };
    },
    stopRecording: () => cameraRef.current.stopRecording(),
  }));

  const isVideo = mode === 'video';
  return (
    <CameraView
      // iOS reports readiness once per view, so each configuration needs a new one. On Android, a
      // view that unmounts unbinds the camera from its replacement too.
      key={Platform.OS === 'ios' ? `${mode}-${facing}` : undefined}
      ref={cameraRef}
      mode={isVideo ? 'video' : 'picture'}
      facing={facing}
      flash={isFlashOn && !isVideo ? 'on' : 'off'}
      enableTorch={isFlashOn && isVideo}
      videoQuality="1080p"
      videoBitrate={VIDEO_BITS_PER_SECOND}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={style}
    />
  );
}
