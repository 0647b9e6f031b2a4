import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../../services/ServicesContext';
import { RADIUS, SPACING } from '../../../utils/theme';
import LightStatusBar from '../../LightStatusBar';
import Screen from '../../Screen';
import CameraControls from './CameraControls';
import CameraModeTabs from './CameraModeTabs';
import CameraTopBar from './CameraTopBar';

/** The live camera and its controls. The preview starts once `isPermitted` is true. */
export default function Viewfinder(props) {
  const { cameraRef, capture, mode, isPermitted, items, onChangeMode, onError, onBack } = props;
  const { CameraPreview } = useServices();
  const { bottom } = useSafeAreaInsets();
  const [facing, setFacing] = useState('back');
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [isReady, setIsReady] = useState(false);

  function changeMode(newMode) {
    if (newMode === mode) return;
    setIsReady(false);
    onChangeMode(newMode);
  }

  function flipCamera() {
    setIsReady(false);
    setFacing(facing === 'back' ? 'front' : 'back');
  }

  return (
    <Screen style={[styles.screen, { paddingBottom: bottom + SPACING.lg }]}>
      <LightStatusBar />
      <CameraTopBar
        mode={mode}
        capture={capture}
        isFlashOn={isFlashOn}
        onToggleFlash={() => setIsFlashOn(!isFlashOn)}
        onBack={onBack}
      />
      <View style={styles.previewFrame}>
        {isPermitted && (
          <CameraPreview
            ref={cameraRef}
            mode={mode}
            facing={facing}
            isFlashOn={isFlashOn}
            onReady={() => setIsReady(true)}
            onError={onError}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <View style={styles.controls}>
        <CameraModeTabs mode={mode} disabled={capture.phase !== 'idle'} onChange={changeMode} />
        <CameraControls
          mode={mode}
          capture={capture}
          isReady={isReady}
          items={items}
          onFlip={flipCamera}
          onDone={onBack}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: '#000000' },
  previewFrame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.large,
    borderCurve: 'continuous',
    backgroundColor: '#1A1A1A',
  },
  controls: { gap: SPACING.md, paddingTop: SPACING.md },
});
