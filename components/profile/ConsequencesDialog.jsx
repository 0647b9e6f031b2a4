import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../store/device';
import { getErrorMessage } from '../../utils/api/errors';
import Button from '../Button';
import Dialog from '../Dialog';
import Notice from '../Notice';
import OfflineNotice from '../OfflineNotice';
import FactList from './FactList';
import { useUnsentWarning } from './useUnsentWarning';

/**
 * Lists the `consequences` of ending a couple or an account, and offers the download first when
 * given `onDownload`. It stays open while `onConfirm` is pending, and shows why it rejected.
 */
export default function ConsequencesDialog({
  title,
  consequences,
  confirmLabel,
  onConfirm,
  onDownload,
  onClose,
}) {
  const isOnline = useSelector(selectIsOnline);
  const unsentWarning = useUnsentWarning();
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState(null);

  async function confirmAction() {
    setIsPending(true);
    setError(null);
    await onConfirm().catch(setError);
    setIsPending(false);
  }

  return (
    <Dialog title={title} onClose={() => !isPending && onClose()}>
      <FactList facts={consequences} />
      {unsentWarning && <Notice color="gold" title={unsentWarning} />}
      {error && isOnline && <Notice title={getErrorMessage(error)} />}
      <OfflineNotice message="This needs a connection." />
      {onDownload && (
        <Button
          label="Download album first"
          icon="download-outline"
          disabled={!isOnline || isPending}
          onPress={onDownload}
        />
      )}
      <Button
        label={confirmLabel}
        variant="destructive"
        disabled={!isOnline}
        isLoading={isPending}
        onPress={confirmAction}
      />
      <Button label="Cancel" variant="secondary" disabled={isPending} onPress={onClose} />
    </Dialog>
  );
}
