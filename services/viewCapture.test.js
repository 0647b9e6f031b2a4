import { captureRef } from 'react-native-view-shot';
import { captureView } from './viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test('turns the path that iOS returns into a file URI', async () => {
  captureRef.mockResolvedValue('/private/tmp/card.png');
  await expect(captureView({})).resolves.toBe('file:///private/tmp/card.png');
});

test('keeps the URI that Android returns', async () => {
  captureRef.mockResolvedValue('file:///cache/card.png');
  await expect(captureView({})).resolves.toBe('file:///cache/card.png');
});
