// Album writes through the public API, for an account from apiClient.mjs.

async function uploadBlob(account, kind, blob) {
  const { mediaKey, url, headers } = await account.request('POST', '/media/upload-url', {
    coupleId: account.coupleId,
    kind,
    contentType: blob.type,
    sizeBytes: blob.size,
  });
  const response = await fetch(url, { method: 'PUT', headers, body: blob });
  if (!response.ok) throw new Error(`upload of ${kind} ${mediaKey} answered ${response.status}`);
  return mediaKey;
}

export function postTrip(account, fields) {
  const body = { id: crypto.randomUUID(), coupleId: account.coupleId, ...fields };
  return account.request('POST', '/trips', body);
}

/** Uploads the Blobs `file` and `thumbnail`, and posts a memory with the remaining fields. */
export async function postMemory(account, { file, thumbnail, ...fields }) {
  return account.request('POST', '/memories', {
    id: crypto.randomUUID(),
    coupleId: account.coupleId,
    mediaKey: await uploadBlob(account, fields.kind, file),
    thumbnailKey: thumbnail && (await uploadBlob(account, 'thumbnail', thumbnail)),
    ...fields,
  });
}

export function postComment(account, memory, text) {
  const body = { id: crypto.randomUUID(), memoryId: memory.id, text };
  return account.request('POST', '/comments', body);
}
