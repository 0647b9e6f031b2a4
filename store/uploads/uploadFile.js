import { sendMutation } from '../api';

const HTTP_FORBIDDEN = 403;
const HTTP_PRECONDITION_FAILED = 412;

// The storage answers a repeated PUT with 412, which means that the first one succeeded.
function isStoredStatus(status) {
  return (status >= 200 && status < 300) || status === HTTP_PRECONDITION_FAILED;
}

export function throwIfAborted(signal) {
  if (signal?.aborted) throw new Error('the upload was aborted through its signal');
}

/**
 * Streams a local file to the storage and resolves to its media key. `onProgress` gets 0 to 1.
 * Storage failures reject in the shape of API errors, so `getErrorMessage` applies to both.
 */
export function uploadFile({ uri, kind, contentType, coupleId, onProgress, signal }) {
  return async (dispatch, _getState, { services: { fileUploader } }) => {
    const sizeBytes = await fileUploader.getFileSize(uri);

    async function putToNewUrl() {
      throwIfAborted(signal);
      const body = { coupleId, kind, contentType, sizeBytes };
      const { mediaKey, url, headers } = await dispatch(sendMutation('createUploadUrl', { body }));
      throwIfAborted(signal);
      const status = await fileUploader
        .putFile({ uri, url, headers, onProgress, signal })
        .catch(() => 'FETCH_ERROR');
      return { mediaKey, status };
    }

    let attempt = await putToNewUrl();
    // The URL can expire while the system holds a background transfer back.
    if (attempt.status === HTTP_FORBIDDEN) attempt = await putToNewUrl();

    const { mediaKey, status } = attempt;
    if (isStoredStatus(status)) return mediaKey;
    throw Object.assign(new Error(`PUT of a ${kind} file failed with ${status}`), { status });
  };
}
