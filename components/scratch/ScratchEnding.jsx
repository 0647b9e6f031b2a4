import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectPartnerName } from '../../store/account';
import {
  selectCountryProgress,
  selectMyTurnIso2s,
  selectUncelebratedIso2s,
} from '../../store/countryProgress';
import { countriesCelebrated } from '../../store/countryStates';
import { selectIsOnline } from '../../store/device';
import { getEndingText } from '../../utils/scratch/endingText';
import EndingPanel from '../opened/EndingPanel';
import { useCelebration } from '../opened/useCelebration';

const FIND_COUNTRY_ACTION = {
  label: 'Find another country',
  icon: 'search',
  onPress: () => router.replace('/countries?focus=search'),
};

function getNextCountryAction(iso2) {
  return {
    label: 'Next country',
    icon: 'sparkles',
    onPress: () => router.replace(`/countries/${iso2}/scratch`),
  };
}

/** What follows the user's finished scratch. It changes as the scratch syncs and the country opens. */
export default function ScratchEnding({ country }) {
  const { iso2 } = country;
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isOnline = useSelector(selectIsOnline);
  const partnerName = useSelector(selectPartnerName);
  const { status, isFinishPending } = useSelector((state) => selectCountryProgress(state, iso2));
  const isUncelebrated = useSelector(selectUncelebratedIso2s).includes(iso2);
  const [nextIso2] = useSelector(selectMyTurnIso2s);
  const celebration = useCelebration(country);

  useEffect(() => {
    if (isFocused && isUncelebrated) dispatch(countriesCelebrated([iso2]));
  }, [dispatch, isFocused, isUncelebrated, iso2]);

  const nextActions = nextIso2 ? [getNextCountryAction(nextIso2)] : [];
  if (status === 'open') {
    return <EndingPanel {...celebration} actions={[...nextActions, ...celebration.actions]} />;
  }
  return (
    <EndingPanel
      {...getEndingText({ country, partnerName, status, isFinishPending, isOnline })}
      actions={nextIso2 ? nextActions : [FIND_COUNTRY_ACTION]}
    />
  );
}
