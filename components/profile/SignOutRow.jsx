import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { signOut } from '../../store/authentication';
import ConfirmDialog from '../ConfirmDialog';
import ListRow from '../ListRow';
import BlockingSpinner from './BlockingSpinner';
import { useUnsentWarning } from './useUnsentWarning';

export default function SignOutRow({ isDialogOpen, onOpenDialog, onCloseDialog }) {
  const dispatch = useDispatch();
  const unsentWarning = useUnsentWarning();
  const [isSigningOut, setIsSigningOut] = useState(false);

  function startSignOut() {
    setIsSigningOut(true);
    dispatch(signOut());
  }

  return (
    <>
      <ListRow
        icon="log-out"
        iconColor="textSecondary"
        label="Sign out"
        onPress={unsentWarning ? onOpenDialog : startSignOut}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title="Sign out now?"
          message={unsentWarning ?? 'Everything has been sent, so nothing will be lost.'}
          confirmLabel="Sign out"
          cancelLabel="Stay signed in"
          isLoading={isSigningOut}
          onConfirm={startSignOut}
          onCancel={() => !isSigningOut && onCloseDialog()}
        />
      )}
      {isSigningOut && !isDialogOpen && <BlockingSpinner label="Signing out…" />}
    </>
  );
}
