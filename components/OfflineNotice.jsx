import { useSelector } from 'react-redux';
import { selectIsOnline } from '../store/device';
import Notice from './Notice';

/** Renders nothing while the phone is online. */
export default function OfflineNotice({ message, style }) {
  if (useSelector(selectIsOnline)) return null;
  return (
    <Notice
      icon="cloud-offline"
      color="gold"
      title="You're offline"
      message={message}
      style={style}
    />
  );
}
