import { useEffect } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { preferencesChanged } from '../../store/preferences';
import { useAnnouncement } from '../../utils/hooks/useAnnouncement';
import { useBackHandler } from '../../utils/hooks/useBackHandler';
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

/**
 * Tells the user that their partner has unpaired or deleted their account. It can appear over a
 * dialog, a sheet or a picker, where a second Modal would freeze iOS, so it is a plain view.
 */
export default function UnpairedDialog({ dissolvedCouple }) {
  const dispatch = useDispatch();
  const { title, message } = getExplanation(dissolvedCouple, useNow());

  useAnnouncement(title);
  useBackHandler(acknowledgeUnpairing);
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  function acknowledgeUnpairing() {
    dispatch(preferencesChanged({ acknowledgedDissolvedAt: dissolvedCouple.dissolvedAt }));
    goToMap();
  }

  return (
    <Screen
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={acknowledgeUnpairing}
      style={StyleSheet.absoluteFill}
    >
      <StateMessage illustration="unpaired" title={title} message={message}>
        <Button label="Back to the map" onPress={acknowledgeUnpairing} />
      </StateMessage>
    </Screen>
  );
}
