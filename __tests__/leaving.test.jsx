import dayjs from 'dayjs';
import { act, screen } from 'expo-router/testing-library';
import { getOwnerKey } from '../store/lifecycle';
import { createTestServices } from './support/createTestServices';
import { createErrorResponse, withholdResponse } from './support/fakeServer';
import { ALEX, COUPLE, UNPAIRED_ME, createDissolvedCouple } from './support/fixtures';
import { advanceApp, renderApp } from './support/renderApp';
import { emitInvalidation, getButton, pressControl } from './support/screenActions';

const NOTICE_TITLE = 'Your shared map has closed';

function createUnpairedMe(overrides) {
  return { ...UNPAIRED_ME, dissolvedCouple: createDissolvedCouple(overrides) };
}

describe('Download our memories', () => {
  async function startDownload() {
    const download = {};
    const downloadFile = (options) =>
      new Promise((resolve, reject) => Object.assign(download, options, { resolve, reject }));
    const link = { url: 'https://api.example.com/exports/token', mediaSizeBytes: 4 * 1024 * 1024 };
    const app = await renderApp('/profile', {
      routes: { 'POST /exports': link },
      services: createTestServices({ downloads: { downloadFile } }),
    });
    await pressControl(/Download our memories/);
    return { ...app, download };
  }

  async function finishDownload(download) {
    download.resolve('file:///memories.zip');
    await advanceApp();
  }

  test('shows progress', async () => {
    const { download } = await startDownload();
    act(() => download.onProgress(1024 * 1024));
    expect(screen.getByText(/^1 of 4 MB/)).toBeOnTheScreen();
  });

  test.each([/Unpair/, /Delete my account/])('disables %s until it ends', async (name) => {
    const { download } = await startDownload();
    expect(getButton(name)).toBeDisabled();
    await finishDownload(download);
    expect(getButton(name)).toBeEnabled();
  });

  test('opens the share sheet once', async () => {
    const { download, services } = await startDownload();
    await finishDownload(download);
    await pressControl('Unpair');
    await pressControl('Cancel');
    expect(services.sharing.shareFile.mock.calls).toEqual([
      ['file:///memories.zip', { mimeType: 'application/zip' }],
    ]);
  });

  test('holds the share sheet back while a dialog is open', async () => {
    const { download, services } = await startDownload();
    await pressControl(/^Anniversary/);
    await finishDownload(download);
    expect(services.sharing.shareFile).not.toHaveBeenCalled();
    act(() => services.DatePicker.mock.lastCall[0].onCancel());
    expect(services.sharing.shareFile).toHaveBeenCalled();
  });

  test('shares the finished ZIP again on request', async () => {
    const { download, services } = await startDownload();
    await finishDownload(download);
    await pressControl('Save the ZIP');
    expect(services.sharing.shareFile).toHaveBeenCalledTimes(2);
  });

  test('cancels without reporting a failure', async () => {
    const { download } = await startDownload();
    await pressControl('Cancel download');
    download.reject(new Error('aborted'));
    await advanceApp();
    expect(download.signal.aborted).toBe(true);
    expect(screen.queryByText("The download didn't finish")).toBeNull();
  });

  test('reports a failure and shares nothing', async () => {
    const { download, services } = await startDownload();
    download.reject(new Error('connection reset'));
    await advanceApp();
    expect(screen.getByText("The download didn't finish")).toBeOnTheScreen();
    expect(services.sharing.shareFile).not.toHaveBeenCalled();
  });

  test('stops when the partner unpairs', async () => {
    const { download, server } = await startDownload();
    server.routes['GET /me'] = createUnpairedMe();
    await emitInvalidation(server, 'me');
    expect(download.signal.aborted).toBe(true);
  });
});

describe.each([
  ['Unpair', 'Unpair now', 'DELETE /couples/couple-1'],
  ['Delete my account', 'Delete for good', 'DELETE /me'],
])('the %s dialog', (rowLabel, confirmLabel, route) => {
  async function openDialog(options) {
    const app = await renderApp('/profile', options);
    await pressControl(rowLabel);
    return app;
  }

  test('names the date of the purge', async () => {
    await openDialog();
    const purgeDate = dayjs(Date.now() + 30 * 24 * 60 * 60 * 1000).format('D MMM YYYY');
    expect(screen.getByText(new RegExp(purgeDate))).toBeOnTheScreen();
  });

  test('starts the download and ends nothing', async () => {
    const { server } = await openDialog();
    await pressControl('Download album first');
    expect(server.getRequests('POST /exports')).toHaveLength(1);
    expect(server.getRequests(route)).toEqual([]);
  });

  test('stays open with the reason when the server refuses', async () => {
    await openDialog({ routes: { [route]: () => createErrorResponse(429, 'rate_limited') } });
    await pressControl(confirmLabel);
    expect(screen.getByText(/Too many tries/)).toBeOnTheScreen();
    expect(getButton(confirmLabel)).toBeEnabled();
  });

  test('cannot be confirmed offline', async () => {
    const { services } = await openDialog();
    act(() => services.connectivity.setIsOnline(false));
    expect(getButton(confirmLabel)).toBeDisabled();
  });
});

describe('signing out', () => {
  async function renderWithUnsyncedScratch() {
    const services = createTestServices();
    const queue = { [getOwnerKey(ALEX.id, COUPLE.id)]: { IT: { progress: 1, revision: 0 } } };
    const slice = { pendingScratchesByOwner: JSON.stringify(queue) };
    await services.storage.setItem('persist:syncQueue', JSON.stringify(slice));
    const routes = { 'PUT /scratch/IT': withholdResponse };
    return renderApp('/profile', { services, routes });
  }

  test('needs no confirmation when everything is synced', async () => {
    await renderApp('/profile');
    await pressControl('Sign out');
    expect(screen).toHavePathname('/sign-in');
  });

  test('warns first about an unsynced scratch', async () => {
    const { server } = await renderWithUnsyncedScratch();
    await pressControl('Sign out');
    expect(screen.getByText(/^1 scratched country hasn't left this phone/)).toBeOnTheScreen();
    expect(server.getRequests('DELETE /auth/session')).toEqual([]);
  });
});

describe('the notice of an unpairing', () => {
  test('gives the restore date', async () => {
    await renderApp('/', { routes: { 'GET /me': createUnpairedMe() } });
    expect(screen.getByText(/pair again before 31 Mar 2099/)).toBeOnTheScreen();
  });

  test('does not return after a restart', async () => {
    const routes = { 'GET /me': createUnpairedMe() };
    const { services } = await renderApp('/', { routes });
    await pressControl('Back to the map');
    screen.unmount();
    await renderApp('/', { routes, services });
    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  });

  test('is not shown to the partner who unpaired', async () => {
    await renderApp('/', { routes: { 'GET /me': createUnpairedMe({ isDissolvedByMe: true }) } });
    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  });
});
