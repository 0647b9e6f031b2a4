import { router } from 'expo-router';
import { useSelector } from 'react-redux';
import { selectIsPaired } from '../../store/account';
import { selectMyTurnIso2s, selectStatusByIso2 } from '../../store/countryProgress';
import Icon from '../Icon';
import IconTile from '../IconTile';
import PromptCard from '../PromptCard';
import YourTurnCard from './YourTurnCard';

function LinkCard({ icon, href, ...textProps }) {
  return (
    <PromptCard
      leading={<IconTile icon={icon} size={42} />}
      trailing={<Icon name="chevron-forward" />}
      onPress={() => router.navigate(href)}
      {...textProps}
    />
  );
}

/** Offers the one thing to do next: connect, take a turn, or make the first scratch. */
export default function NextStepCard() {
  const isPaired = useSelector(selectIsPaired);
  const myTurnIso2s = useSelector(selectMyTurnIso2s);
  const isMapUntouched = Object.keys(useSelector(selectStatusByIso2)).length === 0;

  if (!isPaired) {
    return (
      <LinkCard
        icon="heart"
        href="/pairing"
        title="Connect with your partner to start scratching"
      />
    );
  }
  if (myTurnIso2s.length > 0) {
    return <YourTurnCard iso2={myTurnIso2s[0]} waitingCount={myTurnIso2s.length} />;
  }
  if (!isMapUntouched) return null;
  return (
    <LinkCard
      icon="sparkles"
      href="/countries"
      title="Where have you been together?"
      detail="Tap a country, or pick one from the list."
    />
  );
}
