import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';
import { Platform } from 'react-native';
import CameraPreview from './CameraPreview';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-camera', () => {
  const { Component } = require('react');
  return {
    CameraView: class CameraView extends Component {
      takePictureAsync = jest.fn(async () => ({ uri: 'file:///a.jpg', width: 4, height: 3 }));
      recordAsync = jest.fn(async () => ({ uri: 'file:///a.mp4' }));
      stopRecording = jest.fn();
      render = () => null;
    },
  };
});

function renderCamera(props) {
  const ref = createRef();
  render(<CameraPreview ref={ref} mode="video" facing="back" {...props} />);
  return { camera: ref.current, nativeView: screen.UNSAFE_getByType(CameraView).instance };
}

test('takes a photo', async () => {
  expect(await renderCamera({ mode: 'photo' }).camera.takePhoto()).toEqual({
    uri: 'file:///a.jpg',
  });
});

test('records H.264 up to the given duration', async () => {
  const { camera, nativeView } = renderCamera();
  await camera.recordVideo({ maxDurationSec: 59 });
  expect(nativeView.recordAsync).toHaveBeenCalledWith({ maxDuration: 59, codec: 'avc1' });
});

test.each([
  ['file:///a.mov', 'video/quicktime'],
  ['file:///a.mp4', 'video/mp4'],
])('gives %s the content type %s', async (uri, contentType) => {
  const { camera, nativeView } = renderCamera();
  nativeView.recordAsync.mockResolvedValue({ uri });
  expect(await camera.recordVideo({ maxDurationSec: 59 })).toEqual({ uri, contentType });
});

test('stops a recording', () => {
  const { camera, nativeView } = renderCamera();
  camera.stopRecording();
  expect(nativeView.stopRecording).toHaveBeenCalled();
});

test.each([
  ['photo', { mode: 'picture', flash: 'on', enableTorch: false }],
  ['video', { mode: 'video', flash: 'off', enableTorch: true }],
])('lights a %s in the way that suits it', (mode, expectedProps) => {
  expect(renderCamera({ mode, isFlashOn: true }).nativeView.props).toMatchObject(expectedProps);
});

test('passes on readiness and mount errors', () => {
  const [onReady, onError] = [jest.fn(), jest.fn()];
  const { nativeView } = renderCamera({ onReady, onError });
  expect(nativeView.props).toMatchObject({ onCameraReady: onReady, onMountError: onError });
});

test('replaces the native view after a flip on iOS only', () => {
  const { nativeView } = renderCamera();
  screen.rerender(<CameraPreview mode="video" facing="front" />);
  const isReplaced = screen.UNSAFE_getByType(CameraView).instance !== nativeView;
  expect(isReplaced).toBe(Platform.OS === 'ios');
});
