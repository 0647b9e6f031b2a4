import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectOwnerKey } from '../../store/account';
import { selectCountryProgress } from '../../store/countryProgress';
import { loadScratchArea } from '../../store/scratch';

/**
 * Returns `{ scratch, levels }` for the user's current revision of `iso2`, where `scratch` is
 * `{ ownerKey, iso2, revision }`. It returns null while that loads, and so again after an undo.
 */
export function useSavedScratch(iso2) {
  const dispatch = useDispatch();
  const ownerKey = useSelector(selectOwnerKey);
  const revision = useSelector((state) => selectCountryProgress(state, iso2).revision);
  const [saved, setSaved] = useState(null);

  useEffect(() => {
    const scratch = { ownerKey, iso2, revision };
    let isCurrent = true;
    dispatch(loadScratchArea(scratch)).then((levels) => isCurrent && setSaved({ scratch, levels }));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, ownerKey, iso2, revision]);

  const isLoaded = saved?.scratch.ownerKey === ownerKey && saved.scratch.revision === revision;
  return isLoaded ? saved : null;
}
