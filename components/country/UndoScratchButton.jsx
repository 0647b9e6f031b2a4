import { useState } from 'react';
import { api } from '../../store/api';
import { getErrorMessage } from '../../utils/api/errors';
import Button from '../Button';
import ConfirmDialog from '../ConfirmDialog';

export default function UndoScratchButton({ country }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteScratch, { error, isLoading, reset }] = api.useDeleteScratchMutation();

  function closeDialog() {
    setIsConfirming(false);
    reset();
  }

  return (
    <>
      <Button
        label="Undo my scratch"
        icon="arrow-undo"
        variant="plain"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Put the foil back on ${country.name}?`}
          message="Only your own scratch is undone. You can scratch it again at any time."
          confirmLabel="Put it back"
          errorMessage={error && getErrorMessage(error)}
          isLoading={isLoading}
          onConfirm={() => deleteScratch({ iso2: country.iso2 })}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
