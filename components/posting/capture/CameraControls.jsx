import { View } from 'react-native';
import { RADIUS, SPACING, createThemedStyles } from '../../../utils/theme';
import AppPressable from '../../AppPressable';
import AppText from '../../AppText';
import IconButton from '../../IconButton';
import ItemThumbnail from '../ItemThumbnail';
import ShutterButton from './ShutterButton';

const SIDE_BUTTON_SIZE = 52;

function getShutterProps(mode, { phase, takePhoto, recordVideo, stopRecording }) {
  if (mode === 'photo') return { label: 'Take photo', shape: 'photo', onPress: takePhoto };
  if (phase === 'recording') {
    return { label: 'Stop recording', shape: 'stop', onPress: stopRecording };
  }
  return { label: 'Start recording', shape: 'record', onPress: recordVideo };
}

/** The shutter, between the latest of the draft's `items` (which closes the camera) and the flip. */
export default function CameraControls({ mode, capture, isReady, items, onFlip, onDone }) {
  const styles = useStyles();
  const isIdle = capture.phase === 'idle';
  return (
    <View style={styles.row}>
      <View style={styles.sideButton}>
        {items.length > 0 && (
          <AppPressable
            aria-label={`Done, ${items.length} in your draft`}
            disabled={!isIdle}
            onPress={onDone}
          >
            <ItemThumbnail item={items.at(-1)} style={[styles.sideButton, styles.thumbnail]} />
            <View style={styles.badge}>
              <AppText variant="label" color="onHighlight" maxFontSizeMultiplier={1.2}>
                {items.length}
              </AppText>
            </View>
          </AppPressable>
        )}
      </View>
      <ShutterButton
        ringColor="onOcean"
        disabled={!isReady || capture.phase === 'busy'}
        {...getShutterProps(mode, capture)}
      />
      <IconButton
        icon="camera-reverse"
        label="Flip camera"
        variant="onOcean"
        size={SIDE_BUTTON_SIZE}
        disabled={!isIdle}
        onPress={onFlip}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xxl,
  },
  sideButton: { width: SIDE_BUTTON_SIZE, height: SIDE_BUTTON_SIZE },
  thumbnail: { borderWidth: 2, borderColor: colors.onOcean },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.highlight,
  },
}));
