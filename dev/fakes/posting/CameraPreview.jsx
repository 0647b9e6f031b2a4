import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { drawVideoFrame } from './blobs';
import { recordStream, stopStream } from './streams';

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

export default function CameraPreview({ ref, mode, facing, onReady, onError, style }) {
  const videoRef = useRef(null);
  const recorderRef = useRef(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const video = videoRef.current;
    const facingMode = facing === 'front' ? 'user' : 'environment';
    const streamPromise = navigator.mediaDevices.getUserMedia({
      video: { facingMode },
      audio: mode === 'video',
    });
    streamPromise.then(
      (stream) => (video.srcObject = stream),
      (error) => reportError(error),
    );
    return () => {
      streamPromise.then(stopStream, () => {});
    };
  }, [mode, facing]);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => ({ uri: (await drawVideoFrame(videoRef.current)).uri }),
    recordVideo({ maxDurationSec }) {
      const { recorder, result } = recordStream(videoRef.current.srcObject, 'video/webm');
      recorderRef.current = recorder;
      const timeoutId = setTimeout(() => recorder.stop(), maxDurationSec * 1000);
      return result.finally(() => clearTimeout(timeoutId));
    },
    stopRecording: () => recorderRef.current.stop(),
  }));

  return (
    <View style={style}>
      <video ref={videoRef} autoPlay muted playsInline onPlaying={onReady} style={VIDEO_STYLE} />
    </View>
  );
}
