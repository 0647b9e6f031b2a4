import { useSelector } from 'react-redux';
import { selectCouple, selectPartner, selectUser } from '../../store/account';
import { api } from '../../store/api';
import { selectOpenIso2s } from '../../store/countryProgress';
import { getDaysTogether } from '../../utils/daysTogether';
import { useNow } from '../../utils/hooks/useNow';

/** What the card shows, read from the phone's cache. Null until there is something to show. */
export function useCardContent() {
  const user = useSelector(selectUser);
  const partner = useSelector(selectPartner);
  const couple = useSelector(selectCouple);
  const openIso2s = useSelector(selectOpenIso2s);
  const { isLoading } = api.endpoints.listCountryStates.useQueryState();
  const now = useNow();
  if (!user || (isLoading && openIso2s.length === 0)) return null;

  const { dayCount, label } = getDaysTogether({ user, couple, now });
  return {
    names: [user, partner].filter(Boolean).map(({ displayName }) => displayName),
    openIso2s,
    statistics: [
      { count: openIso2s.length, label: openIso2s.length === 1 ? 'country' : 'countries' },
      { count: dayCount, label },
    ],
  };
}
