import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shallowEqual, useSelector } from 'react-redux';
import { selectCountryProgress } from '../../store/countryProgress';
import Confetti from '../opened/Confetti';
import LightRays from '../opened/LightRays';
import CountryArt from './CountryArt';
import CoveredLandmark from './CoveredLandmark';
import Foil from './Foil';
import GestureHint from './GestureHint';
import RevealedLandmark from './RevealedLandmark';
import ScratchEnding from './ScratchEnding';
import ScratchFooter from './ScratchFooter';
import ScratchHeader from './ScratchHeader';
import Stage from './Stage';
import { useScratchActions } from './useScratchActions';

// Omits the partial progress, whose every sync would render this view again.
function selectMilestones(state, iso2) {
  const { status, isMineFinished, isPartnerFinished } = selectCountryProgress(state, iso2);
  return { isOpen: status === 'open', isMineFinished, isPartnerFinished };
}

/** One revision of a scratch, from its saved `levels` to its ending. */
export default function ScratchView({ country, scratch, levels }) {
  const { iso2 } = country;
  const { top } = useSafeAreaInsets();
  const { isOpen, isMineFinished, isPartnerFinished } = useSelector(
    (state) => selectMilestones(state, iso2),
    shallowEqual,
  );
  const actions = useScratchActions(scratch, levels);
  const [stageFrame, setStageFrame] = useState(null);
  const [isFoilRemoved, setIsFoilRemoved] = useState(isMineFinished);
  const removeFoil = useCallback(() => setIsFoilRemoved(true), []);
  const hasEnded = isMineFinished && isFoilRemoved;
  const isAwaitingOpening = isPartnerFinished && !isOpen;

  const renderCanvas = (size) => (
    <>
      {hasEnded && isOpen && <LightRays size={size} />}
      <CountryArt country={country} size={size} isColored={isPartnerFinished} />
      {hasEnded && !isAwaitingOpening && <Confetti key={isOpen} size={size} isColored={isOpen} />}
      {hasEnded ? (
        <RevealedLandmark iso2={iso2} size={size} isColored={isPartnerFinished} />
      ) : (
        <>
          <CoveredLandmark iso2={iso2} size={size} isColored={isPartnerFinished} />
          <Foil
            iso2={iso2}
            size={size}
            layer={isPartnerFinished ? 'bottom' : 'top'}
            initialLevels={levels}
            progress={actions.progress}
            isFinished={isMineFinished}
            onAreaChange={actions.saveArea}
            onStrokeEnd={actions.queueProgress}
            onFinish={actions.finishScratch}
            onFadeEnd={removeFoil}
          />
          <GestureHint iso2={iso2} size={size} progress={actions.progress} />
        </>
      )}
    </>
  );

  return (
    <View style={[styles.view, { paddingTop: top }]}>
      {!hasEnded && <ScratchHeader country={country} isPartnerFinished={isPartnerFinished} />}
      <View
        testID="stage"
        style={styles.stage}
        // A screen behind another one has no size.
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setStageFrame(layout)}
      />
      {stageFrame && <Stage frame={stageFrame} renderCanvas={renderCanvas} />}
      {hasEnded ? (
        <ScratchEnding country={country} />
      ) : (
        <ScratchFooter
          country={country}
          progress={actions.progress}
          restingProgress={actions.restingProgress}
          onFinish={actions.finishScratch}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, overflow: 'hidden' },
  stage: { flex: 1 },
});
