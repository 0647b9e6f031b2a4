import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { createErrorResponse } from './support/fakeServer';
import { renderPostScreen } from './support/postingScreen';
import { getMemoryBodies } from './support/postingServices';
import { advanceApp } from './support/renderApp';
import { emitInvalidation, getButton, pressControl, setAppState } from './support/screenActions';

let server;
let services;

beforeEach(async () => {
  ({ server, services } = await renderPostScreen());
});

describe('voice recorder', () => {
  async function recordFor(durationMs) {
    await pressControl('Voice note');
    await pressControl('Start recording');
    await advanceApp(durationMs);
  }

  test('shows the time recorded', async () => {
    await recordFor(3200);
    expect(screen.getByRole('timer')).toHaveTextContent('0:03');
  });

  test('stops at five minutes and posts the note with a waveform', async () => {
    await recordFor(301_000);
    await pressControl('Post');
    expect(getMemoryBodies(server)).toMatchObject([
      { kind: 'voice', durationSec: 300, waveform: Array(64).fill(50) },
    ]);
  });

  test.each([
    ['the user stops', () => pressControl('Stop recording')],
    ['the user goes back', () => pressControl('Back')],
    ["Android's back button is pressed", () => act(() => router.back())],
    ['the app goes to the background', () => setAppState('background')],
    ['a phone call interrupts', () => (services.microphone.isInterrupted = true)],
  ])('keeps the note for listening back when %s', async (_name, endRecording) => {
    await recordFor(2000);
    await endRecording();
    await advanceApp();
    expect(getButton('Play voice note')).toBeOnTheScreen();
  });

  test('keeps the note when the session ends during the recording', async () => {
    await recordFor(2000);
    server.routes['GET /me'] = () => createErrorResponse(401, 'unauthorized');
    await emitInvalidation(server, 'me');
    await advanceApp();
    expect(screen).toHavePathname('/sign-in');
    expect([...services.pendingFiles.paths]).toEqual([expect.stringMatching(/\.m4a$/)]);
  });

  test('stops when another screen covers the recorder', async () => {
    await recordFor(2000);
    act(() => router.push('/about'));
    await advanceApp();
    expect(services.pendingFiles.paths.size).toBe(1);
  });

  test('asks before deleting a note', async () => {
    await recordFor(2000);
    await pressControl('Stop recording');
    await pressControl('Remove voice note');
    expect(services.pendingFiles.paths.size).toBe(1);
    await pressControl('Delete');
    expect(services.pendingFiles.paths.size).toBe(0);
  });

  test('reports a microphone that is in use', async () => {
    services.microphone.startRecording.mockRejectedValue(new Error('busy'));
    await recordFor(0);
    expect(screen.getByText(/microphone isn't available/)).toBeOnTheScreen();
    expect(getButton('Start recording')).toBeEnabled();
  });
});

describe('camera', () => {
  async function startVideo() {
    await pressControl('Camera');
    await pressControl('Video', 'tab');
    await pressControl('Start recording');
  }

  test('flips to the front camera', async () => {
    await pressControl('Camera');
    await pressControl('Flip camera');
    expect(services.camera.props.facing).toBe('front');
  });

  test('shows the time recorded against the limit', async () => {
    await startVideo();
    await advanceApp(5500);
    expect(screen.getByRole('timer')).toHaveTextContent('0:05 / 0:59');
  });

  test('stops a video at 59 seconds', async () => {
    await startVideo();
    await advanceApp(70_000);
    await pressControl('Done, 1 in your draft');
    await pressControl('Post');
    expect(getMemoryBodies(server)).toMatchObject([{ kind: 'video', durationSec: 59 }]);
  });

  test('keeps a video when the app goes to the background', async () => {
    await startVideo();
    await setAppState('background');
    expect(getButton('Done, 1 in your draft')).toBeOnTheScreen();
  });

  test.each([
    ['removes a photo that is in the library at once', async () => true, false],
    ['asks before deleting a photo that the library refused', async () => false, true],
    ['asks before deleting a photo that failed to save', () => Promise.reject(new Error()), true],
  ])('%s', async (_name, saveToLibrary, isKept) => {
    services.mediaLibrary.saveToLibrary.mockImplementation(saveToLibrary);
    await pressControl('Camera');
    await pressControl('Take photo');
    await pressControl('Back');
    await pressControl('Remove photo 1');
    expect(services.pendingFiles.paths.size > 0).toBe(isKept);
  });

  test('offers another try when the camera does not start', async () => {
    await pressControl('Camera');
    act(() => services.camera.props.onError());
    await pressControl('Try again');
    expect(getButton('Take photo')).toBeEnabled();
  });
});

describe('permissions', () => {
  async function grantInSettings() {
    await setAppState('background');
    services.permissions.checkPermission.mockResolvedValue(true);
    await setAppState('active');
  }

  async function takePhotoWithoutLibraryAccess() {
    services.mediaLibrary.saveToLibrary.mockResolvedValueOnce(false);
    await pressControl('Camera');
    await pressControl('Take photo');
    await pressControl('Back');
  }

  describe.each([
    ['Camera', 'Allow access to the camera', 'Take photo'],
    ['Voice note', 'Allow access to the microphone', 'Start recording'],
  ])('a denied %s', (buttonName, explanation, shutterName) => {
    beforeEach(async () => {
      services.permissions.requestPermission.mockResolvedValue(false);
      await pressControl(buttonName);
    });

    test('is explained and leads to the settings', async () => {
      expect(screen.getByText(explanation)).toBeOnTheScreen();
      await pressControl('Open settings');
      expect(services.settings.openSettings).toHaveBeenCalled();
    });

    test('works on returning from the settings, without a second prompt', async () => {
      await grantInSettings();
      expect(getButton(shutterName)).toBeEnabled();
      expect(services.permissions.requestPermission).toHaveBeenCalledTimes(1);
    });
  });

  test('takes photos when only the microphone is denied', async () => {
    services.permissions.requestPermission.mockImplementation(async (name) => name === 'camera');
    await pressControl('Camera');
    await pressControl('Video', 'tab');
    await pressControl('Take a photo instead');
    expect(getButton('Take photo')).toBeEnabled();
  });

  test('explains denied photo access and still allows the post', async () => {
    await takePhotoWithoutLibraryAccess();
    expect(screen.getByText('Allow access to your photos')).toBeOnTheScreen();
    expect(getButton('Post')).toBeEnabled();
  });

  test('saves the capture to the library once photo access is granted', async () => {
    await takePhotoWithoutLibraryAccess();
    await grantInSettings();
    expect(services.mediaLibrary.saveToLibrary).toHaveBeenCalledTimes(2);
    expect(screen.queryByText('Allow access to your photos')).toBeNull();
  });
});
