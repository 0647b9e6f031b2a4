import { useDispatch, useSelector } from 'react-redux';
import { selectCoupleId } from '../../store/account';
import { sendMutation } from '../../store/api';
import { toastShown } from '../../store/ui';
import { useNow } from '../../utils/hooks/useNow';
import { goToMap } from '../../utils/navigation';
import ConsequencesDialog from './ConsequencesDialog';
import { RETENTION_DAYS, getPurgeDate } from './retention';

export default function UnpairDialog({ partner, onDownload, onClose }) {
  const dispatch = useDispatch();
  const coupleId = useSelector(selectCoupleId);
  const purgeDate = getPurgeDate(useNow());

  async function dissolveCouple() {
    await dispatch(sendMutation('dissolveCouple', { coupleId }));
    onClose();
    goToMap();
    dispatch(toastShown(`You and ${partner.displayName} are no longer paired`));
  }

  const consequences = [
    {
      icon: 'lock-closed',
      color: 'gold',
      title: 'Right away',
      text: `You both lose access to your map and album. ${partner.displayName} sees that you unpaired.`,
    },
    {
      icon: 'refresh',
      color: 'partner',
      title: `For ${RETENTION_DAYS} days`,
      text: 'Pairing with each other again restores everything.',
    },
    {
      icon: 'trash',
      color: 'accent',
      title: `On ${purgeDate}`,
      text: 'Your countries, trips, memories and comments are deleted for good.',
    },
  ];

  return (
    <ConsequencesDialog
      title={`Unpair from ${partner.displayName}?`}
      consequences={consequences}
      confirmLabel="Unpair now"
      onConfirm={dissolveCouple}
      onDownload={onDownload}
      onClose={onClose}
    />
  );
}
