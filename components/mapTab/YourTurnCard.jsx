import { router } from 'expo-router';
import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { selectPartner, selectPartnerName } from '../../store/account';
import { selectCountryProgress } from '../../store/countryProgress';
import { getCountry } from '../../utils/countries';
import { formatTimeAgo } from '../../utils/dates';
import { useNow } from '../../utils/hooks/useNow';
import Avatar from '../Avatar';
import Button from '../Button';
import PromptCard from '../PromptCard';

const MIN_WIDTH_FOR_AVATAR = 360;

export default function YourTurnCard({ iso2, waitingCount }) {
  const now = useNow();
  const hasRoomForAvatar = useWindowDimensions().width >= MIN_WIDTH_FOR_AVATAR;
  const partner = useSelector(selectPartner);
  const partnerName = useSelector(selectPartnerName);
  const { partnerFinishedAt } = useSelector((state) => selectCountryProgress(state, iso2));
  const { name } = getCountry(iso2);

  return (
    <PromptCard
      leading={hasRoomForAvatar && <Avatar person={partner} color="partner" size={40} />}
      title={`Your turn: ${name}`}
      detail={
        waitingCount > 1
          ? `${waitingCount - 1} more after this one`
          : `${partnerName} scratched it ${formatTimeAgo(partnerFinishedAt, now)}`
      }
      trailing={
        <Button
          label="Scratch"
          aria-label={`Scratch ${name}`}
          isCompact
          onPress={() => router.navigate(`/countries/${iso2}/scratch`)}
        />
      }
    />
  );
}
