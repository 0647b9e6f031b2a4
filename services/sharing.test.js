import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { shareFile, shareText } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('opens the share sheet with text', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({});
  await shareText('KMRT-BEWZ');
  expect(Share.share).toHaveBeenCalledWith({ message: 'KMRT-BEWZ' });
});

test('opens the share sheet with a file and its type', async () => {
  await shareFile('file:///card.png', { mimeType: 'image/png' });
  expect(shareAsync).toHaveBeenCalledWith('file:///card.png', { mimeType: 'image/png' });
});
