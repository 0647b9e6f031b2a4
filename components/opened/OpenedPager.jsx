import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import CountryArt from '../scratch/CountryArt';
import RevealedLandmark from '../scratch/RevealedLandmark';
import Stage from '../scratch/Stage';
import Confetti from './Confetti';
import LightRays from './LightRays';

const ACTIVATION_DISTANCE = 10;
const SWIPE_DISTANCE = 48;
const DRAG_RESISTANCE = 0.5;

/** The celebration of `country`. A swipe calls `onStep(1)` for the next or `onStep(-1)`. */
export default function OpenedPager({ country, onStep }) {
  const [frame, setFrame] = useState(null);
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const swipe = Gesture.Pan()
    .withTestId('opened-swipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX * DRAG_RESISTANCE))
    .onEnd(({ translationX }) => {
      offset.set(withSpring(0));
      if (Math.abs(translationX) >= SWIPE_DISTANCE) scheduleOnRN(onStep, -Math.sign(translationX));
    });

  const renderCanvas = (size) => (
    <>
      <LightRays size={size} />
      <View key={country.iso2} style={StyleSheet.absoluteFill}>
        <CountryArt country={country} size={size} isColored />
        <Confetti size={size} isColored />
        <RevealedLandmark iso2={country.iso2} size={size} isColored />
      </View>
    </>
  );

  return (
    <GestureDetector gesture={swipe}>
      <Animated.View
        testID="opened-pager"
        style={[styles.pager, dragStyle]}
        // A screen behind another one has no size.
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && setFrame({ ...layout, x: 0, y: 0 })
        }
      >
        {frame && <Stage frame={frame} renderCanvas={renderCanvas} />}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
