import { screen, within } from 'expo-router/testing-library';
import { PixelRatio, StyleSheet, Text } from 'react-native';
import { withholdResponse } from './support/fakeServer';
import { UNPAIRED_ME, createMyTurnState, createOpenState } from './support/fixtures';
import { renderApp } from './support/renderApp';
import { getButton, pressControl } from './support/screenActions';

function getCaptureTarget() {
  return screen.getByTestId('capture-target', { includeHiddenElements: true });
}

test('counts only the open countries', async () => {
  const states = [createOpenState('IT'), createOpenState('JP'), createMyTurnState('FR')];
  await renderApp('/export-card', { routes: { 'GET /states': { states } } });
  expect(screen.getByRole('img', { name: /Alex and Sam: 2 countries/ })).toBeOnTheScreen();
});

test("shows an unpaired user's name alone", async () => {
  await renderApp('/export-card', { routes: { 'GET /me': UNPAIRED_ME } });
  expect(screen.getByRole('img', { name: /of Alex: 0 countries/ })).toBeOnTheScreen();
});

test('disables Share until the first states have loaded', async () => {
  await renderApp('/export-card', { routes: { 'GET /states': withholdResponse } });
  expect(getButton('Share')).toBeDisabled();
});

test('lays the captured card out at least 1080 px wide', async () => {
  await renderApp('/export-card');
  const { width } = StyleSheet.flatten(getCaptureTarget().props.style);
  expect(PixelRatio.getPixelSizeForLayoutSize(width)).toBeGreaterThanOrEqual(1080);
});

test("ignores the phone's text size on the captured card", async () => {
  await renderApp('/export-card');
  const texts = within(getCaptureTarget()).UNSAFE_getAllByType(Text);
  expect(texts.filter(({ props }) => props.allowFontScaling !== false)).toEqual([]);
});

test('shares the captured image', async () => {
  const { services } = await renderApp('/export-card');
  await pressControl('Share');
  expect(services.sharing.shareFile).toHaveBeenCalledWith('file:///capture.png', {
    mimeType: 'image/png',
  });
});

test('reports a failed capture and lets the user try again', async () => {
  const { services } = await renderApp('/export-card');
  services.viewCapture.captureView.mockRejectedValueOnce(new Error('capture failed'));
  await pressControl('Share');
  expect(screen.getByText("Your card couldn't be shared. Try again.")).toBeOnTheScreen();
  expect(getButton('Share')).toBeEnabled();
});
