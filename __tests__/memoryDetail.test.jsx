import { useAudioPlayer } from 'expo-audio';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { createMemory, renderAlbumApp } from './support/albumFixtures';
import { createTestServices } from './support/createTestServices';
import { SAM } from './support/fixtures';
import { advanceApp } from './support/renderApp';
import { enterText, getButton, pressControl } from './support/screenActions';

const VOICE_NOTE = { kind: 'voice', durationSec: 42, thumbnailKey: null, thumbnailUrl: null };

function renderMemory(overrides, { routes, services } = {}) {
  const memoryRoutes = { 'GET /memories/memory-1': createMemory(overrides), ...routes };
  return renderAlbumApp('/memories/memory-1', memoryRoutes, services);
}

const getCommentInput = () => screen.getByLabelText('Add a comment');

async function chooseMenuItem(label) {
  await pressControl('More');
  await pressControl(label);
}

describe('comments', () => {
  test('keeps the text and disables sending while offline', async () => {
    const { services } = await renderMemory();
    await enterText('Add a comment', 'Hello');
    act(() => services.connectivity.setIsOnline(false));

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(getButton('Send comment')).toBeDisabled();
    expect(getCommentInput()).toHaveDisplayValue('Hello');
  });

  test.each([
    ['a blank comment', '  \n'],
    ['a comment of 501 characters', 'a'.repeat(501)],
  ])('refuses %s', async (_name, text) => {
    await renderMemory();
    await enterText('Add a comment', text);
    expect(getButton('Send comment')).toBeDisabled();
  });

  test('posts the same words twice as two comments', async () => {
    const { server } = await renderMemory({}, { routes: { 'POST /comments': {} } });
    for (const text of ['Ha', 'Ha']) {
      await enterText('Add a comment', text);
      await pressControl('Send comment');
    }
    const ids = server.getRequests('POST /comments').map(({ body }) => body.id);
    expect(new Set(ids).size).toBe(2);
  });

  test('keeps what was typed while a comment was being sent', async () => {
    const routes = {
      'POST /comments': () => new Promise((resolve) => setTimeout(resolve, 1000, {})),
    };
    await renderMemory({}, { routes });
    await enterText('Add a comment', 'Hello');
    await pressControl('Send comment');
    await enterText('Add a comment', 'Hello again');
    await advanceApp(1000);
    expect(getCommentInput()).toHaveDisplayValue('again');
  });
});

describe('the menu', () => {
  test("offers no edit or deletion of the partner's memory", async () => {
    await renderMemory({ authorId: SAM.id });
    await pressControl('More');
    expect(getButton('Share')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /caption|Delete memory/ })).toBeNull();
  });

  test('explains a denied photo permission and opens the settings', async () => {
    const services = createTestServices({ mediaLibrary: { saveToLibrary: async () => false } });
    await renderMemory({}, { services });
    await chooseMenuItem('Save to photos');
    await pressControl('Open settings');
    expect(services.settings.openSettings).toHaveBeenCalled();
  });

  test('reports a failed download', async () => {
    const { services } = await renderMemory();
    services.downloads.downloadFile.mockRejectedValue(new Error('connection reset'));
    await chooseMenuItem('Save to photos');
    expect(screen.getByText("That didn't save. Try again.")).toBeOnTheScreen();
  });

  test('shares nothing after the download is canceled', async () => {
    const { services } = await renderMemory();
    services.downloads.downloadFile.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, 1000, 'file:///download')),
    );
    await chooseMenuItem('Share');
    await pressControl('Cancel');
    await advanceApp(1000);
    expect(services.sharing.shareFile).not.toHaveBeenCalled();
  });
});

describe('a photo that fails to load', () => {
  async function failPhotoLoad() {
    const isPhoto = ({ props }) => props.source.cacheKey === 'media-1';
    fireEvent(screen.UNSAFE_getAllByType(Image).find(isPhoto), 'error');
    await advanceApp();
  }

  test('is signed again once, and then offers a retry', async () => {
    const { server } = await renderMemory();
    await failPhotoLoad();
    await failPhotoLoad();
    expect(server.getRequests('GET /media/media-1')).toHaveLength(2);
    expect(getButton("Didn't load. Try again")).toBeOnTheScreen();
  });

  test('is signed again after each later expiry', async () => {
    const { server } = await renderMemory();
    await failPhotoLoad();
    jest.setSystemTime(Date.now() + 60 * 60 * 1000);
    await failPhotoLoad();
    expect(server.getRequests('GET /media/media-1')).toHaveLength(3);
  });
});

describe('a voice note', () => {
  const getPlayer = () => useAudioPlayer.mock.results.at(-1).value;

  async function playUntil(currentTime) {
    await renderMemory(VOICE_NOTE);
    await pressControl('Play voice note');
    await advanceApp();
    act(() => getPlayer().emitStatus({ playing: true, currentTime }));
  }

  test('resumes where it was paused', async () => {
    await playUntil(12);
    await pressControl('Pause voice note');
    await pressControl('Play voice note');
    expect(getPlayer().seekTo).toHaveBeenCalledWith(12);
    expect(getPlayer().play).toHaveBeenCalled();
  });

  test('shows a pause by the system', async () => {
    await playUntil(12);
    act(() => getPlayer().emitStatus({ playing: false, isBuffering: false }));
    expect(getButton('Play voice note')).toBeOnTheScreen();
  });

  test('stops when another screen opens', async () => {
    await playUntil(12);
    act(() => router.push('/about'));
    act(() => router.back());
    expect(getButton('Play voice note')).toBeOnTheScreen();
  });
});
