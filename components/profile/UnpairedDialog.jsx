import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectDissolvedCouple } from '../../store/account';
import { preferencesChanged, selectAcknowledgedDissolvedAt } from '../../store/preferences';
import { useNow } from '../../utils/hooks/useNow';
import { goToMap } from '../../utils/navigation';
import Button from '../Button';
import Screen from '../Screen';
import StateMessage from '../StateMessage';
import { getRestoreDate } from './retention';

function getExplanation(dissolvedCouple, now) {
  const { partnerName } = dissolvedCouple;
  const restoreDate = getRestoreDate(dissolvedCouple, now);
  const cause = partnerName ? `${partnerName} has unpaired` : 'Your partner deleted their account';
  const outlook = restoreDate
    ? `Nothing has been deleted yet: if you two pair again before ${restoreDate}, everything comes back.`
    : "The map and album can't be restored. Your own account is still here, whenever you want to start a new map.";
  return {
    title: 'Your shared map has closed',
    message: `${cause}, so your map and album are closed for both of you. We're sorry if this comes as a surprise.\n\n${outlook}`,
  };
}

// It can appear at any moment, also over a dialog, a sheet or a picker. A second Modal would freeze
// iOS there, so this is a plain view that covers the navigator.
function Explanation({ dissolvedCouple }) {
  const dispatch = useDispatch();
  const { title, message } = getExplanation(dissolvedCouple, useNow());

  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  function acknowledgeUnpairing() {
    dispatch(preferencesChanged({ acknowledgedDissolvedAt: dissolvedCouple.dissolvedAt }));
    goToMap();
  }

  return (
    <Screen role="dialog" aria-modal aria-label={title} style={StyleSheet.absoluteFill}>
      <StateMessage illustration="unpaired" title={title} message={message}>
        <Button label="Back to the map" onPress={acknowledgeUnpairing} />
      </StateMessage>
    </Screen>
  );
}

/** Tells the user, once, that their partner has unpaired or deleted their account. */
export default function UnpairedDialog() {
  const dissolvedCouple = useSelector(selectDissolvedCouple);
  const acknowledgedDissolvedAt = useSelector(selectAcknowledgedDissolvedAt);
  if (!dissolvedCouple || dissolvedCouple.isDissolvedByMe) return null;
  if (dissolvedCouple.dissolvedAt === acknowledgedDissolvedAt) return null;
  return <Explanation dissolvedCouple={dissolvedCouple} />;
}
