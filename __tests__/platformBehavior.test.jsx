import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { createTestServices } from './support/createTestServices';
import { UNPAIRED_ME, createDissolvedCouple } from './support/fixtures';
import { advanceApp, renderApp } from './support/renderApp';
import { enterText, pressControl } from './support/screenActions';

describe('the notice of an unpairing', () => {
  const routes = { 'GET /me': { ...UNPAIRED_ME, dissolvedCouple: createDissolvedCouple() } };

  test('hides the screen behind it from screen readers until it closes', async () => {
    await renderApp('/', { routes });
    expect(screen.queryByRole('tab', { name: 'Profile' })).toBeNull();
    await pressControl('Back to the map');
    expect(screen.getByRole('tab', { name: 'Profile' })).toBeOnTheScreen();
  });

  test("closes on Android's back button", async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp('/', { routes });

    // The latest listener runs first.
    const [, handleBackPress] = addEventListener.mock.lastCall;
    act(() => expect(handleBackPress()).toBe(true));

    expect(screen.queryByText('Your shared map has closed')).toBeNull();
  });
});

test("announces a field's error to screen readers", async () => {
  await renderApp('/edit-profile');
  await enterText('Your name', ' ');
  await pressControl('Save');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter your name');
});

test('ends an avatar upload that stalls', async () => {
  const timeoutController = new AbortController();
  jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(timeoutController.signal);
  const putFile = ({ signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  const upload = { mediaKey: 'avatar-key', url: 'https://storage.example.com', headers: {} };
  await renderApp('/edit-profile', {
    routes: { 'POST /media/upload-url': upload },
    services: createTestServices({
      mediaPicker: { pickAvatar: async () => 'file:///avatar.jpg' },
      fileUploader: { getFileSize: async () => 1000, putFile },
    }),
  });
  await pressControl('Add a photo');
  await pressControl('Save');

  timeoutController.abort();
  await advanceApp();

  expect(screen.getByText("Your profile wasn't saved")).toBeOnTheScreen();
});
