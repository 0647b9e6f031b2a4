import { useSelector } from 'react-redux';
import { selectPendingFinishCount } from '../../store/countryProgress';
import { selectPendingPostCount } from '../../store/uploads';
import { formatCount } from '../../utils/text';

/** A sentence about the scratches and memories that exist only on this phone, or null. */
export function useUnsentWarning() {
  const finishCount = useSelector(selectPendingFinishCount);
  const postCount = useSelector(selectPendingPostCount);
  if (finishCount + postCount === 0) return null;

  const subject = [
    finishCount > 0 && formatCount(finishCount, 'scratched country', 'scratched countries'),
    postCount > 0 && formatCount(postCount, 'memory', 'memories'),
  ]
    .filter(Boolean)
    .join(' and ');
  const verb = finishCount + postCount === 1 ? "hasn't" : "haven't";
  return `${subject} ${verb} left this phone yet and will be lost.`;
}
