import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../components/AppText';
import OfflineNotice from '../components/OfflineNotice';
import CreateCodePanel from '../components/pairing/CreateCodePanel';
import EnterCodeForm from '../components/pairing/EnterCodeForm';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import ScreenScrollView from '../components/ScreenScrollView';
import SegmentedControl from '../components/SegmentedControl';
import { selectPartner } from '../store/account';
import { toastShown } from '../store/ui';
import { useIsCompactLayout } from '../utils/hooks/useIsCompactLayout';
import { goToMap } from '../utils/navigation';

const MODE_OPTIONS = [
  { value: 'create', label: 'Create code' },
  { value: 'enter', label: 'Enter code' },
];

export default function PairingScreen() {
  const dispatch = useDispatch();
  const partnerName = useSelector(selectPartner)?.displayName;
  const isCompact = useIsCompactLayout();
  const [mode, setMode] = useState('create');

  useEffect(() => {
    if (!partnerName) return;
    dispatch(toastShown(`You and ${partnerName} are connected`));
    goToMap();
  }, [partnerName, dispatch]);

  return (
    <Screen>
      <ScreenHeader title={isCompact && 'Connect'} />
      <ScreenScrollView>
        <View style={styles.heading}>
          {!isCompact && <AppText variant="display">{'Connect with\nyour partner'}</AppText>}
          <AppText color="textSecondary">One of you creates a code, the other enters it.</AppText>
        </View>
        <SegmentedControl options={MODE_OPTIONS} value={mode} onChange={setMode} />
        <OfflineNotice message="Connecting needs the internet on both phones." />
        {mode === 'create' ? <CreateCodePanel /> : <EnterCodeForm />}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { gap: 6 } });
