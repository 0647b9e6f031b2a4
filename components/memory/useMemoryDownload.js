import { useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../services/ServicesContext';
import { api } from '../../store/api';
import { selectIsOnline } from '../../store/device';
import { toastShown } from '../../store/ui';
import { getMemoryFileName } from '../../utils/album/memories';

const FRESH_REQUEST = { forceRefetch: true, subscribe: false };

/** Downloads a memory's file, to save it to the phone's library or to share it. */
export function useMemoryDownload(memory, { onPermissionDenied }) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const { downloads, mediaLibrary, sharing } = useServices();
  const [isDownloading, setIsDownloading] = useState(false);
  const controllerRef = useRef(null);
  const cancelDownload = () => controllerRef.current?.abort();
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function downloadFile(signal) {
    setIsDownloading(true);
    try {
      const urlRequest = api.endpoints.getMediaUrl.initiate(
        { key: memory.mediaKey },
        FRESH_REQUEST,
      );
      const { url } = await dispatch(urlRequest).unwrap();
      return await downloads.downloadFile({ url, fileName: getMemoryFileName(memory), signal });
    } finally {
      setIsDownloading(false);
    }
  }

  async function runWithFile(handleFile, failureMessage) {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    try {
      const uri = await downloadFile(signal);
      if (!signal.aborted) await handleFile(uri);
    } catch {
      if (!signal.aborted) dispatch(toastShown(isOnline ? failureMessage : "You're offline"));
    }
  }

  async function saveFile(uri) {
    if (await mediaLibrary.saveToLibrary(uri)) dispatch(toastShown('Saved to your photos'));
    else onPermissionDenied();
  }

  const shareFile = (uri) => sharing.shareFile(uri, { mimeType: memory.contentType });

  return {
    isDownloading,
    cancelDownload,
    saveMemory: () => runWithFile(saveFile, "That didn't save. Try again."),
    shareMemory: () => runWithFile(shareFile, "That couldn't be shared. Try again."),
  };
}
