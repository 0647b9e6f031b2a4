import { useDispatch, useSelector } from 'react-redux';
import { selectDissolvedCouple } from '../../store/account';
import { deleteAccount } from '../../store/authentication';
import { toastShown } from '../../store/ui';
import { useNow } from '../../utils/hooks/useNow';
import ConsequencesDialog from './ConsequencesDialog';
import { getPurgeDate, getRestoreDate } from './retention';

function getPartnerConsequence({ partner, dissolvedCouple, now }) {
  const iconProps = { icon: 'heart-dislike', color: 'gold' };
  if (partner) {
    return {
      ...iconProps,
      title: `For ${partner.displayName}`,
      text: `They lose access to your map and album now. What they added is deleted on ${getPurgeDate(now)}.`,
    };
  }
  const restoreDate = getRestoreDate(dissolvedCouple, now);
  return (
    restoreDate && {
      ...iconProps,
      title: `For ${dissolvedCouple.partnerName}`,
      text: `Pairing again will no longer restore your album. What they added is deleted on ${restoreDate}.`,
    }
  );
}

export default function DeleteAccountDialog({ partner, onDownload, onClose }) {
  const dispatch = useDispatch();
  const dissolvedCouple = useSelector(selectDissolvedCouple);
  const now = useNow();

  async function confirmDeletion() {
    await dispatch(deleteAccount());
    dispatch(toastShown('Your account has been deleted'));
  }

  const consequences = [
    {
      icon: 'trash',
      color: 'accent',
      title: 'Right away',
      text: "Your profile, scratches, trips, memories and comments are deleted. You're signed out.",
    },
    getPartnerConsequence({ partner, dissolvedCouple, now }),
    {
      icon: 'ban',
      color: 'textSecondary',
      title: "This can't be undone",
      text: 'Signing in again starts an empty account.',
    },
  ].filter(Boolean);

  return (
    <ConsequencesDialog
      title="Delete your account?"
      consequences={consequences}
      confirmLabel="Delete for good"
      onConfirm={confirmDeletion}
      onDownload={partner && onDownload}
      onClose={onClose}
    />
  );
}
