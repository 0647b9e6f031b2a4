import { act, screen } from 'expo-router/testing-library';
import { createTestServices } from './support/createTestServices';
import { createErrorResponse, withholdResponse } from './support/fakeServer';
import { ALEX, COUPLE, PAIRED_ME, UNPAIRED_ME, createDissolvedCouple } from './support/fixtures';
import { advanceApp, renderApp } from './support/renderApp';
import { enterText, getButton, pressControl, setAppState } from './support/screenActions';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { scheme: 'twofoil', version: '1.2.3' } },
}));

describe('notification toggles', () => {
  const getToggle = () => screen.getByRole('switch', { name: "It's my turn" });
  const pressToggle = () => pressControl("It's my turn", 'switch');

  test('shows a change before the server answers', async () => {
    await renderApp('/profile', { routes: { 'PATCH /me': withholdResponse } });
    await pressToggle();
    expect(getToggle()).not.toBeChecked();
  });

  test('rolls a failed change back with a message', async () => {
    const routes = { 'PATCH /me': () => createErrorResponse(429, 'rate_limited') };
    await renderApp('/profile', { routes });
    await pressToggle();
    expect(getToggle()).toBeChecked();
    expect(screen.getByText(/That change wasn't saved/)).toBeOnTheScreen();
  });

  test('sends a second change only after the first has been answered', async () => {
    const { server } = await renderApp('/profile', { routes: { 'PATCH /me': withholdResponse } });
    await pressToggle();
    await pressToggle();
    expect(server.getRequests('PATCH /me').map(({ body }) => body)).toEqual([
      { notifyPrefs: { yourTurn: false } },
    ]);
  });
});

describe('notification permission', () => {
  function renderWithPermission(status, routes) {
    const services = createTestServices();
    services.notifications.getPermissionStatus.mockResolvedValue(status);
    return renderApp('/profile', { services, routes });
  }

  test('offers the settings when denied', async () => {
    const { services } = await renderWithPermission('denied');
    await pressControl('Open settings');
    expect(services.settings.openSettings).toHaveBeenCalled();
  });

  test('removes the banner when the user returns with the permission', async () => {
    const { services } = await renderWithPermission('denied');
    await setAppState('background');
    services.notifications.getPermissionStatus.mockResolvedValue('granted');
    await setAppState('active');
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  test('registers the device token after asking', async () => {
    const { services, server } = await renderWithPermission('undetermined');
    services.notifications.getDeviceToken.mockResolvedValue('device-token');
    await pressControl('Allow notifications');
    expect(services.notifications.requestPermission).toHaveBeenCalled();
    expect(server.getRequests('PATCH /me')[0].body).toEqual({ pushToken: 'device-token' });
  });

  test('does not ask an unpaired user', async () => {
    await renderWithPermission('undetermined', { 'GET /me': UNPAIRED_ME });
    expect(screen.queryByText('Allow notifications')).toBeNull();
  });
});

describe('anniversary', () => {
  async function pickAnniversary(services, date) {
    await pressControl(/^Anniversary/);
    act(() => void services.DatePicker.mock.lastCall[0].onConfirm(date));
    await advanceApp();
  }

  test('shows the saved date', async () => {
    const { services, server } = await renderApp('/profile');
    server.routes['PUT /couples/anniversary'] = ({ body }) =>
      (server.routes['GET /me'] = { ...PAIRED_ME, couple: { ...COUPLE, ...body } });
    await pickAnniversary(services, '2024-02-29');
    expect(getButton('Anniversary, 29 Feb 2024')).toBeOnTheScreen();
  });

  test('clears a saved date', async () => {
    const me = { ...PAIRED_ME, couple: { ...COUPLE, anniversary: '2024-02-29' } };
    const { services, server } = await renderApp('/profile', { routes: { 'GET /me': me } });
    await pressControl(/^Anniversary/);
    act(() => void services.DatePicker.mock.lastCall[0].onClear());
    await advanceApp();

    expect(server.getRequests('PUT /couples/anniversary')[0].body).toEqual({ anniversary: null });
  });

  test('rejects a future date without a request', async () => {
    const { services, server } = await renderApp('/profile');
    await pickAnniversary(services, '2999-01-01');
    expect(screen.getByText("Your anniversary can't be in the future")).toBeOnTheScreen();
    expect(server.getRequests('PUT /couples/anniversary')).toEqual([]);
  });
});

describe('an unpaired user', () => {
  function renderAfterUnpairing(overrides) {
    const dissolvedCouple = createDissolvedCouple({ isDissolvedByMe: true, ...overrides });
    return renderApp('/profile', { routes: { 'GET /me': { ...UNPAIRED_ME, dissolvedCouple } } });
  }

  test('reaches Pairing from Profile', async () => {
    await renderApp('/profile', { routes: { 'GET /me': UNPAIRED_ME } });
    await pressControl(/Connect with your partner/);
    expect(screen).toHavePathname('/pairing');
  });

  test('sees the restore date', async () => {
    await renderAfterUnpairing();
    expect(screen.getByText(/Sam again before 31 Mar 2099/)).toBeOnTheScreen();
  });

  test('sees no restore date once it has passed', async () => {
    await renderAfterUnpairing({ restorableUntil: '2020-01-01T12:00:00Z' });
    expect(screen.queryByText(/restore/)).toBeNull();
  });
});

describe('Edit profile', () => {
  async function renderForm(routes) {
    const services = createTestServices({
      mediaPicker: { pickAvatar: jest.fn(async () => 'file:///avatar.jpg') },
      fileUploader: { getFileSize: async () => 1000, putFile: jest.fn(async () => 200) },
    });
    const upload = { mediaKey: 'avatar-key', url: 'https://storage.example.com', headers: {} };
    const app = await renderApp('/profile', {
      services,
      routes: { 'PATCH /me': PAIRED_ME, 'POST /media/upload-url': upload, ...routes },
    });
    await pressControl('Edit profile');
    return app;
  }

  test('saves a trimmed name, keeps the avatar and returns to Profile', async () => {
    const user = { ...ALEX, avatarKey: 'old-key', avatarUrl: 'https://storage.example.com/old' };
    const { server } = await renderForm({ 'GET /me': { ...PAIRED_ME, user } });
    await enterText('Your name', '  Lexi ');
    await pressControl('Save');
    expect(server.getRequests('PATCH /me')[0].body).toEqual({ displayName: 'Lexi' });
    expect(screen).toHavePathname('/profile');
  });

  test('refuses a blank name', async () => {
    const { server } = await renderForm();
    await enterText('Your name', '   ');
    await pressControl('Save');
    expect(screen.getByText('Enter your name')).toBeOnTheScreen();
    expect(server.getRequests('PATCH /me')).toEqual([]);
  });

  test('uploads a picked avatar and saves its key', async () => {
    const { server } = await renderForm();
    await pressControl('Add a photo');
    await pressControl('Save');
    expect(server.getRequests('PATCH /me')[0].body.avatarKey).toBe('avatar-key');
  });

  test('keeps the picked avatar when the upload fails', async () => {
    const { services } = await renderForm();
    services.fileUploader.putFile.mockResolvedValue(500);
    await pressControl('Add a photo');
    await pressControl('Save');
    expect(screen.getByText("Your profile wasn't saved")).toBeOnTheScreen();
    expect(getButton('Change photo')).toBeOnTheScreen();
  });

  test('reports a picture that cannot be read', async () => {
    const { services } = await renderForm();
    services.mediaPicker.pickAvatar.mockRejectedValue(new Error('decoding failed'));
    await pressControl('Add a photo');
    expect(screen.getByText(/That picture couldn't be opened/)).toBeOnTheScreen();
  });

  test('asks before discarding a typed name', async () => {
    await renderForm();
    await enterText('Your name', 'Lexi');
    await pressControl('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test.each([/Version 1\.2\.3/, /no political meaning/, /Natural Earth/, /On our server/])(
  'About states %s',
  async (expectedText) => {
    await renderApp('/about');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
