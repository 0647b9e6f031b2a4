import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import CountryGrid from '../../components/album/CountryGrid';
import EmptyAlbum from '../../components/album/EmptyAlbum';
import Timeline from '../../components/album/Timeline';
import AppText from '../../components/AppText';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import { selectCoupleId } from '../../store/account';
import { SPACING } from '../../utils/theme';

const VIEW_OPTIONS = [
  { value: 'countries', label: 'By country' },
  { value: 'timeline', label: 'Timeline' },
];

export default function AlbumScreen() {
  const coupleId = useSelector(selectCoupleId);
  const [view, setView] = useState('countries');

  function renderView() {
    if (!coupleId) return <EmptyAlbum />;
    if (view === 'countries') return <CountryGrid key={coupleId} />;
    return <Timeline key={coupleId} onChooseCountry={() => setView('countries')} />;
  }

  return (
    <Screen>
      <View style={styles.header}>
        <AppText variant="display">Album</AppText>
        {coupleId && <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />}
      </View>
      {renderView()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.sm },
});
