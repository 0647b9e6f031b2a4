import { router } from 'expo-router';
import { useSelector } from 'react-redux';
import { selectIsPaired } from '../../store/account';
import Button from '../Button';
import StateMessage from '../StateMessage';

/** The Album tab before the first country has opened. */
export default function EmptyAlbum() {
  const isPaired = useSelector(selectIsPaired);
  return (
    <StateMessage
      illustration={isPaired ? 'emptyAlbum' : 'unpaired'}
      title="Open a country together to start your album"
      message={
        isPaired
          ? 'Once you have both scratched it, your photos, videos and voice notes go here.'
          : 'Your album is only ever seen by the two of you.'
      }
    >
      {isPaired ? (
        <Button label="Go to the map" icon="earth" onPress={() => router.navigate('/')} />
      ) : (
        <Button label="Connect with your partner" onPress={() => router.navigate('/pairing')} />
      )}
    </StateMessage>
  );
}
