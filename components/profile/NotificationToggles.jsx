import { useSelector } from 'react-redux';
import { selectPartner } from '../../store/account';
import ListGroup from '../ListGroup';
import ToggleRow from './ToggleRow';
import { useNotifyPrefs } from './useNotifyPrefs';

export default function NotificationToggles() {
  const partnerName = useSelector(selectPartner)?.displayName ?? 'My partner';
  const { notifyPrefs, setNotifyPref } = useNotifyPrefs();
  const bindPref = (name) => ({
    isOn: notifyPrefs[name],
    onChange: (isOn) => setNotifyPref(name, isOn),
  });

  return (
    <>
      <ListGroup title="Notify me when">
        <ToggleRow
          icon="hand-left"
          iconColor="gold"
          label={`${partnerName} asks me to scratch`}
          {...bindPref('askScratch')}
        />
        <ToggleRow
          icon="contrast"
          iconColor="partner"
          label="It's my turn"
          {...bindPref('yourTurn')}
        />
        <ToggleRow
          icon="sparkles"
          iconColor="purple"
          label="A country opens"
          {...bindPref('opened')}
        />
        <ToggleRow
          icon="chatbubble"
          iconColor="blue"
          label={`${partnerName} comments`}
          {...bindPref('comment')}
        />
      </ListGroup>
      <ListGroup>
        <ToggleRow
          icon="mail"
          iconColor="gold"
          label="E-mail me what I miss"
          detail="At most once in 12 hours"
          {...bindPref('email')}
        />
      </ListGroup>
    </>
  );
}
