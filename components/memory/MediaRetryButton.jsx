import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../store/device';
import Button from '../Button';
import { MEDIA_SCRIM } from './mediaColors';

/** Lies over a photo or video whose file failed to load. */
export default function MediaRetryButton({ onRetry }) {
  const isOnline = useSelector(selectIsOnline);
  return (
    <View style={styles.overlay}>
      <Button
        label={isOnline ? "Didn't load. Try again" : 'Loads when back online'}
        icon={isOnline ? 'refresh' : 'cloud-offline'}
        variant="onOcean"
        isCompact
        onPress={onRetry}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  button: { backgroundColor: MEDIA_SCRIM },
});
