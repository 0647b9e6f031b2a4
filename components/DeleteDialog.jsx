import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { sendMutation } from '../store/api';
import { getErrorCode, getErrorMessage } from '../utils/api/errors';
import ConfirmDialog from './ConfirmDialog';

/** Confirms and then sends the delete mutation `endpointName` for `id`. Open while mounted. */
export default function DeleteDialog({ endpointName, id, onDeleted, ...dialogProps }) {
  const dispatch = useDispatch();
  const [isLoading, setIsLoading] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  async function sendDeletion() {
    setIsLoading(true);
    setErrorMessage(null);
    try {
      await dispatch(sendMutation(endpointName, { id }));
      onDeleted();
    } catch (error) {
      // The partner, or an attempt whose response was lost, has deleted it already.
      if (getErrorCode(error) === 'not_found') onDeleted();
      else setErrorMessage(getErrorMessage(error));
    }
    setIsLoading(false);
  }

  return (
    <ConfirmDialog
      confirmLabel="Delete"
      isLoading={isLoading}
      errorMessage={errorMessage}
      onConfirm={sendDeletion}
      {...dialogProps}
    />
  );
}
