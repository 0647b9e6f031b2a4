import { recordCall } from './recordedCalls';

const fileNamesByUri = new Map();

export async function downloadFile({ url, fileName, onProgress, signal }) {
  const response = await fetch(url, { signal });
  if (!response.ok) throw new Error(`download of ${fileName} failed with ${response.status}`);

  let bytesWritten = 0;
  const progressStream = new TransformStream({
    transform(chunk, controller) {
      bytesWritten += chunk.length;
      onProgress?.(bytesWritten);
      controller.enqueue(chunk);
    },
  });
  const blob = await new Response(response.body.pipeThrough(progressStream), response).blob();
  const uri = URL.createObjectURL(blob);
  fileNamesByUri.set(uri, fileName);
  return uri;
}

export function saveAsBrowserDownload(uri) {
  const download = fileNamesByUri.get(uri) ?? 'twofoil';
  Object.assign(document.createElement('a'), { href: uri, download }).click();
}

export async function saveToLibrary(uri) {
  recordCall('saveToLibrary', { uri });
  return true;
}
