import Button from './Button';
import Dialog from './Dialog';
import Notice from './Notice';

/** Asks before an action that loses something. Open while mounted. */
export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  errorMessage,
  isLoading,
  onConfirm,
  onCancel,
}) {
  return (
    <Dialog title={title} message={message} onClose={onCancel}>
      {errorMessage && <Notice title={errorMessage} />}
      <Button label={confirmLabel} isLoading={isLoading} onPress={onConfirm} />
      <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
    </Dialog>
  );
}
