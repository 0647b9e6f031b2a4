import { FlashList } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import ContinentHeader from '../../components/countryList/ContinentHeader';
import CountryRow from '../../components/countryList/CountryRow';
import EmptyCountryList from '../../components/countryList/EmptyCountryList';
import SearchField from '../../components/countryList/SearchField';
import StatusFilter from '../../components/countryList/StatusFilter';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { selectStatusByIso2 } from '../../store/countryProgress';
import { createCountryListItems } from '../../utils/countryList';
import { SPACING } from '../../utils/theme';

function renderItem({ item: { type, key, ...props } }) {
  return type === 'continent' ? <ContinentHeader {...props} /> : <CountryRow {...props} />;
}

export default function CountryListScreen() {
  const { bottom } = useSafeAreaInsets();
  const { filter = 'all', focus } = useLocalSearchParams();
  const statusByIso2 = useSelector(selectStatusByIso2);
  const [query, setQuery] = useState('');
  const items = useMemo(
    () => createCountryListItems({ query, filter, statusByIso2 }),
    [query, filter, statusByIso2],
  );

  return (
    <Screen>
      <ScreenHeader title="Countries" />
      <SearchField value={query} onChange={setQuery} autoFocus={focus === 'search'} />
      <StatusFilter value={filter} statusByIso2={statusByIso2} />
      {items.length === 0 ? (
        <EmptyCountryList query={query} filter={filter} />
      ) : (
        <FlashList
          // A new key starts each set of results at the top.
          key={`${filter}:${query}`}
          data={items}
          renderItem={renderItem}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.type}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ paddingBottom: bottom + SPACING.lg }}
        />
      )}
    </Screen>
  );
}
