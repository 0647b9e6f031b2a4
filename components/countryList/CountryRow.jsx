import { router } from 'expo-router';
import { Keyboard } from 'react-native';
import { getLandmark } from '../../utils/artwork';
import CountryTile from '../country/CountryTile';
import StatusChip, { STATUS_CHIPS } from '../country/StatusChip';
import ListRow from '../ListRow';

export default function CountryRow({ country, status }) {
  const isOpen = status === 'open';

  function openSheet() {
    Keyboard.dismiss();
    router.replace(`/countries/${country.iso2}`);
  }

  return (
    <ListRow
      aria-label={[country.name, STATUS_CHIPS[status]?.label].filter(Boolean).join(', ')}
      leading={<CountryTile country={country} isOpen={isOpen} size={46} />}
      label={country.name}
      detail={isOpen ? getLandmark(country.iso2).name : undefined}
      trailing={<StatusChip status={status} />}
      onPress={openSheet}
    />
  );
}
