import { useSelector } from 'react-redux';
import { selectDissolvedCouple } from '../../store/account';
import { useNow } from '../../utils/hooks/useNow';
import LinkRow from './LinkRow';
import { getRestoreDate } from './retention';

export default function PairingRow() {
  const dissolvedCouple = useSelector(selectDissolvedCouple);
  const restoreDate = getRestoreDate(dissolvedCouple, useNow());
  const detail = restoreDate
    ? `Pair with ${dissolvedCouple.partnerName} again before ${restoreDate} to restore everything`
    : 'Scratch the map together';

  return (
    <LinkRow
      href="/pairing"
      icon="link"
      iconColor="partner"
      label="Connect with your partner"
      detail={detail}
    />
  );
}
