import { File } from 'expo-file-system';
import { downloadFile } from './downloads';

const mockDeleteFile = jest.fn();

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: class {
    constructor(parent, name) {
      this.uri = `${parent}/${name}`;
    }
    create() {}
  },
  File: class {
    static downloadFileAsync = jest.fn();
    exists = true;
    delete = mockDeleteFile;
    constructor(directory, name) {
      this.uri = `${directory.uri}/${name}`;
    }
  },
}));

const DOWNLOAD = { url: 'https://api.example.com/exports/1', fileName: 'album.zip' };

test('resolves to the file in the cache', async () => {
  expect(await downloadFile(DOWNLOAD)).toBe('file:///cache/downloads/album.zip');
});

test('reports the bytes written', async () => {
  const onProgress = jest.fn();
  File.downloadFileAsync.mockImplementationOnce((_url, _file, options) =>
    options.onProgress({ bytesWritten: 512, totalBytes: -1 }),
  );
  await downloadFile({ ...DOWNLOAD, onProgress });
  expect(onProgress).toHaveBeenCalledWith(512);
});

test('deletes the partial file of a failed download', async () => {
  File.downloadFileAsync.mockRejectedValueOnce(new Error('connection reset'));
  await expect(downloadFile(DOWNLOAD)).rejects.toThrow('connection reset');
  expect(mockDeleteFile).toHaveBeenCalled();
});
