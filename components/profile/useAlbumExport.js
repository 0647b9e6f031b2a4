import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../services/ServicesContext';
import { selectCoupleId } from '../../store/account';
import { sendMutation } from '../../store/api';
import { toastShown } from '../../store/ui';
import { toCalendarDate } from '../../utils/dates';

const IDLE_STATE = { status: 'idle' };

/**
 * Downloads the album as a ZIP and hands it to the share sheet. `status` is 'idle', 'downloading',
 * 'downloaded' or 'failed'. A downloaded ZIP waits until `canShare` is true, because a
 * share sheet beside a Modal freezes iOS.
 */
export function useAlbumExport({ canShare }) {
  const dispatch = useDispatch();
  const { downloads, sharing } = useServices();
  const coupleId = useSelector(selectCoupleId);
  const [state, setState] = useState(IDLE_STATE);
  const controllerRef = useRef(null);
  const hasOpenedShareSheetRef = useRef(false);

  async function startDownload() {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const updateState = (nextState) => !signal.aborted && setState(nextState);

    hasOpenedShareSheetRef.current = false;
    updateState({ status: 'downloading', downloadedBytes: 0 });
    try {
      const { url, mediaSizeBytes } = await dispatch(sendMutation('createExport'));
      if (signal.aborted) return;
      const reportProgress = (downloadedBytes) =>
        updateState({ status: 'downloading', downloadedBytes, mediaSizeBytes });
      reportProgress(0);
      const fileName = `twofoil-memories-${toCalendarDate()}.zip`;
      const uri = await downloads.downloadFile({
        url,
        fileName,
        signal,
        onProgress: reportProgress,
      });
      updateState({ status: 'downloaded', uri });
    } catch {
      updateState({ status: 'failed' });
    }
  }

  function cancelDownload() {
    controllerRef.current?.abort();
    setState(IDLE_STATE);
  }

  async function shareArchive() {
    hasOpenedShareSheetRef.current = true;
    try {
      await sharing.shareFile(state.uri, { mimeType: 'application/zip' });
    } catch {
      dispatch(toastShown("The ZIP couldn't be shared. Try again."));
    }
  }

  const onShareable = useEffectEvent(shareArchive);
  const isShareable = state.status === 'downloaded' && canShare;
  useEffect(() => {
    if (isShareable && !hasOpenedShareSheetRef.current) onShareable();
  }, [isShareable]);

  // The download and its file belong to one couple.
  useEffect(() => cancelDownload, [coupleId]);

  return { ...state, startDownload, cancelDownload, shareArchive };
}
