import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../components/Button';
import CaptureTarget from '../components/export/CaptureTarget';
import CardPreview from '../components/export/CardPreview';
import { useCardContent } from '../components/export/useCardContent';
import { useShareCard } from '../components/export/useShareCard';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import ScreenScrollView from '../components/ScreenScrollView';

export default function ExportCardScreen() {
  const content = useCardContent();
  const captureTargetRef = useRef(null);
  const { shareCard, isRendering } = useShareCard(captureTargetRef);

  return (
    <Screen style={styles.screen}>
      {content && <CaptureTarget ref={captureTargetRef} content={content} />}
      <ScreenHeader title="Your map card" isModal />
      <ScreenScrollView>
        <CardPreview content={content} />
        <Button
          label="Share"
          icon="share-outline"
          disabled={!content}
          isLoading={isRendering}
          onPress={shareCard}
        />
      </ScreenScrollView>
    </Screen>
  );
}

// The capture target lies left of the screen and would show during a transition.
const styles = StyleSheet.create({ screen: { overflow: 'hidden' } });
