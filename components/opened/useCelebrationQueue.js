import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectUncelebratedIso2s } from '../../store/countryProgress';
import { countriesCelebrated } from '../../store/countryStates';

/**
 * Returns every country that has awaited its celebration since the screen mounted. They are marked
 * as celebrated on arrival, so that no way of leaving brings the screen back.
 */
export function useCelebrationQueue() {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const uncelebratedIso2s = useSelector(selectUncelebratedIso2s);
  const [iso2s, setIso2s] = useState(uncelebratedIso2s);

  const newIso2s = uncelebratedIso2s.filter((iso2) => !iso2s.includes(iso2));
  if (newIso2s.length > 0) setIso2s([...iso2s, ...newIso2s]);

  useEffect(() => {
    if (isFocused && uncelebratedIso2s.length > 0) dispatch(countriesCelebrated(uncelebratedIso2s));
  }, [dispatch, isFocused, uncelebratedIso2s]);

  return iso2s;
}
