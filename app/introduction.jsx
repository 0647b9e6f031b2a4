import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import Button from '../components/Button';
import LightStatusBar from '../components/LightStatusBar';
import OceanBackground from '../components/OceanBackground';
import IntroductionPage from '../components/onboarding/IntroductionPage';
import PageDots from '../components/onboarding/PageDots';
import { preferencesChanged } from '../store/preferences';
import { SPACING } from '../utils/theme';

const PAGES = [
  {
    illustration: 'introScratch',
    title: 'Scratch off the world',
    message: 'Every country lies under foil. Rub it away wherever you have been together.',
  },
  {
    illustration: 'introWait',
    title: 'It takes both of you',
    message: 'There is a layer for each of you. A country comes to color when both are gone.',
  },
  {
    illustration: 'introMemories',
    title: 'Keep the memories',
    message: 'Each open country gets an album of photos, videos and voice notes, just for you two.',
  },
];

export default function IntroductionScreen() {
  const dispatch = useDispatch();
  const { width } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const pagerRef = useRef(null);
  const [pageIndex, setPageIndex] = useState(0);
  const isLastPage = pageIndex === PAGES.length - 1;

  const finishIntroduction = () => dispatch(preferencesChanged({ hasSeenIntroduction: true }));
  const showNextPage = () => pagerRef.current.scrollTo({ x: (pageIndex + 1) * width });

  return (
    <OceanBackground style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
      <LightStatusBar />
      <Button
        label="Skip"
        variant="onOcean"
        isCompact
        onPress={finishIntroduction}
        style={styles.skip}
      />
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {PAGES.map((page) => (
          <IntroductionPage key={page.illustration} {...page} />
        ))}
      </ScrollView>
      <View style={styles.footer}>
        <PageDots pageCount={PAGES.length} pageIndex={pageIndex} />
        <Button
          label={isLastPage ? 'Get started' : 'Next'}
          onPress={isLastPage ? finishIntroduction : showNextPage}
        />
      </View>
    </OceanBackground>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  skip: { alignSelf: 'flex-end', marginTop: SPACING.sm, marginRight: SPACING.lg },
  footer: { gap: 20, padding: 20 },
});
