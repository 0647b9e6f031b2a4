import { File } from 'expo-file-system';

export async function getFileSize(uri) {
  return new File(uri).size;
}

/** Streams a file from disk and resolves to the HTTP status, also when that is 4xx or 5xx. */
export async function putFile({ uri, url, headers, onProgress, signal }) {
  const { status } = await new File(uri).upload(url, {
    httpMethod: 'PUT',
    headers,
    onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
    signal,
  });
  return status;
}
