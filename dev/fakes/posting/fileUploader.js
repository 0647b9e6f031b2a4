import { readBlob } from './blobs';

export async function getFileSize(uri) {
  return (await readBlob(uri)).size;
}

// `fetch` reports no upload progress.
export async function putFile({ uri, url, headers, onProgress, signal }) {
  const blob = await readBlob(uri);
  signal?.throwIfAborted();
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    Object.entries(headers)
      .filter(([name]) => name.toLowerCase() !== 'content-length')
      .forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded }) => onProgress?.(loaded / blob.size);
    request.onload = () => resolve(request.status);
    request.onloadend = () => reject(new Error(`PUT of ${uri} got no response`));
    signal?.addEventListener('abort', () => request.abort());
    request.send(blob);
  });
}
