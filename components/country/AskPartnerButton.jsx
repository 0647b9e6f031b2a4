import { router } from 'expo-router';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsPaired, selectPartnerName } from '../../store/account';
import { api } from '../../store/api';
import { toastShown } from '../../store/ui';
import { getErrorMessage } from '../../utils/api/errors';
import { formatTimeLeft } from '../../utils/dates';
import { useNow } from '../../utils/hooks/useNow';
import Button from '../Button';
import Footnote from '../Footnote';

export default function AskPartnerButton({ country, progress }) {
  const dispatch = useDispatch();
  const now = useNow();
  const isPaired = useSelector(selectIsPaired);
  const partnerName = useSelector(selectPartnerName);
  const [askPartner, { isLoading }] = api.useAskPartnerMutation();

  async function sendRequest() {
    const { error } = await askPartner({ iso2: country.iso2 });
    const confirmation = `We asked ${partnerName} to scratch ${country.name}`;
    dispatch(toastShown(error ? getErrorMessage(error) : confirmation));
  }

  if (Date.parse(progress.nextAskAt) > now) {
    return (
      <>
        <Button label="Already asked" icon="checkmark" disabled />
        <Footnote icon="time-outline">
          {`You can ask again in ${formatTimeLeft(progress.nextAskAt, now)}.`}
        </Footnote>
      </>
    );
  }
  return (
    <Button
      label="Ask partner"
      icon="hand-left"
      variant={progress.isMineFinished ? 'primary' : 'secondary'}
      isLoading={isLoading}
      onPress={isPaired ? sendRequest : () => router.replace('/pairing')}
    />
  );
}
