import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../../services/ServicesContext';
import { toastShown } from '../../store/ui';

/** `shareCard` renders the view at `captureTargetRef` to an image and opens the share sheet. */
export function useShareCard(captureTargetRef) {
  const dispatch = useDispatch();
  const { viewCapture, sharing } = useServices();
  const [isRendering, setIsRendering] = useState(false);

  async function shareCard() {
    setIsRendering(true);
    try {
      const uri = await viewCapture
        .captureView(captureTargetRef)
        .finally(() => setIsRendering(false));
      await sharing.shareFile(uri, { mimeType: 'image/png' });
    } catch {
      dispatch(toastShown("Your card couldn't be shared. Try again."));
    }
  }

  return { shareCard, isRendering };
}
