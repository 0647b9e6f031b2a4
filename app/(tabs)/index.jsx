import { router } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector, useStore } from 'react-redux';
import LightStatusBar from '../../components/LightStatusBar';
import WorldMap from '../../components/map/WorldMap';
import MapHeader from '../../components/mapTab/MapHeader';
import NextStepCard from '../../components/mapTab/NextStepCard';
import SyncStatus from '../../components/mapTab/SyncStatus';
import { usePendingScreens } from '../../components/mapTab/usePendingScreens';
import { selectStatusByIso2 } from '../../store/countryProgress';
import { preferencesChanged, selectMapCamera } from '../../store/preferences';
import { selectMapFocusIso2 } from '../../store/ui';
import { SPACING } from '../../utils/theme';

const FLOATING_CARD_HEIGHT = 88;
// The part of the map that the country sheet covers, as a share of the window's height.
const SHEET_HEIGHT_SHARE = 0.48;

function openCountrySheet(iso2) {
  router.navigate(`/countries/${iso2}`);
}

export default function MapScreen() {
  const dispatch = useDispatch();
  const store = useStore();
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const statusByIso2 = useSelector(selectStatusByIso2);
  const focusIso2 = useSelector(selectMapFocusIso2);
  const [initialCamera] = useState(() => selectMapCamera(store.getState()));
  const mapRef = useRef(null);
  usePendingScreens();

  useEffect(() => {
    if (!focusIso2) return;
    mapRef.current.focusCountry(focusIso2, { bottomInset: height * SHEET_HEIGHT_SHARE });
  }, [focusIso2, height]);

  const insets = useMemo(
    () => ({ top: top + FLOATING_CARD_HEIGHT, bottom: FLOATING_CARD_HEIGHT }),
    [top],
  );
  const saveCamera = useCallback(
    (mapCamera) => dispatch(preferencesChanged({ mapCamera })),
    [dispatch],
  );

  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <WorldMap
        ref={mapRef}
        statusByIso2={statusByIso2}
        initialCamera={initialCamera}
        insets={insets}
        onCountryPress={openCountrySheet}
        onCameraChange={saveCamera}
      />
      <View style={[styles.cards, { top: top + SPACING.sm }]}>
        <MapHeader />
        <SyncStatus />
      </View>
      <View style={[styles.cards, { bottom: SPACING.md }]}>
        <NextStepCard />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  cards: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
