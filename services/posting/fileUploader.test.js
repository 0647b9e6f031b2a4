import { File } from 'expo-file-system';
import { getFileSize, putFile } from './fileUploader';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));

const upload = jest.fn(async () => ({ status: 412 }));
const REQUEST = { uri: 'file:///a.jpg', url: 'https://storage.example.com/a', headers: { A: 'b' } };

beforeEach(() => File.mockImplementation(() => ({ size: 1234, upload })));

test('reads the size of a file', async () => {
  expect(await getFileSize(REQUEST.uri)).toBe(1234);
});

test('sends a PUT with the signed headers and the abort signal', async () => {
  const { signal } = new AbortController();
  await putFile({ ...REQUEST, signal });
  expect(upload).toHaveBeenCalledWith(
    REQUEST.url,
    expect.objectContaining({ httpMethod: 'PUT', headers: REQUEST.headers, signal }),
  );
});

test('resolves to the status of a refused request', async () => {
  expect(await putFile(REQUEST)).toBe(412);
});

test('reports progress as a share of the file', async () => {
  const onProgress = jest.fn();
  await putFile({ ...REQUEST, onProgress });
  upload.mock.calls[0][1].onProgress({ bytesSent: 25, totalBytes: 100 });
  expect(onProgress).toHaveBeenCalledWith(0.25);
});
