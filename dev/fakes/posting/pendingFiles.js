import { readBlob } from './blobs';

const urisByPath = new Map();

// Cache Storage outlasts a reload, as the document directory outlasts a restart.
function openCache() {
  return caches.open('uploads');
}

export async function storeFile(temporaryUri, path) {
  const cache = await openCache();
  await cache.put(`/${path}`, new Response(await readBlob(temporaryUri)));
}

export async function getFileUri(path) {
  if (!urisByPath.has(path)) {
    const response = await (await openCache()).match(`/${path}`);
    urisByPath.set(path, URL.createObjectURL(response ? await response.blob() : new Blob()));
  }
  return urisByPath.get(path);
}

export async function deleteDirectory(path) {
  const cache = await openCache();
  const requests = await cache.keys();
  const isInside = ({ url }) => new URL(url).pathname.startsWith(`/${path}/`);
  await Promise.all(requests.filter(isInside).map((request) => cache.delete(request)));
}

export async function deleteTemporaryFile(uri) {
  URL.revokeObjectURL(uri);
}
