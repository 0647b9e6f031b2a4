import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { getOutline } from '../../utils/countries/outlines';
import { getLandmarkFrames } from '../../utils/scratch/landmarkFrames';
import LandmarkArt from './LandmarkArt';

const SPRING = { mass: 1, stiffness: 170, damping: 10 };

const getCenter = (offset, size) => offset + size / 2;

/** The landmark at full size. It springs out from where it lay under the foil. */
export default function RevealedLandmark({ iso2, size, isColored }) {
  const { covered, revealed } = getLandmarkFrames(getOutline(iso2), size);
  const startX = getCenter(covered.left, covered.size) - getCenter(revealed.left, revealed.size);
  const startY = getCenter(covered.top, covered.size) - getCenter(revealed.top, revealed.size);
  const startScale = covered.size / revealed.size;
  const remainingShare = useSharedValue(1);

  useEffect(() => {
    remainingShare.set(1);
    remainingShare.set(withSpring(0, SPRING));
  }, [remainingShare, isColored]);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: startX * remainingShare.get() },
      { translateY: startY * remainingShare.get() },
      { scale: 1 - (1 - startScale) * remainingShare.get() },
    ],
  }));

  return (
    <Animated.View
      testID={`revealed-landmark-${iso2}`}
      style={[{ position: 'absolute', left: revealed.left, top: revealed.top }, animatedStyle]}
    >
      <LandmarkArt iso2={iso2} frame={revealed} isColored={isColored} />
    </Animated.View>
  );
}
