import { StyleSheet, View } from 'react-native';
import { SPACING, useTheme } from '../../utils/theme';
import FloatingHeader from '../album/FloatingHeader';
import Skeleton from '../Skeleton';
import { useHeroHeight } from './MemoryHero';

export default function MemorySkeleton() {
  const { colors } = useTheme();
  const heroHeight = useHeroHeight();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <Skeleton style={{ height: heroHeight, borderRadius: 0 }} />
      <Skeleton style={styles.caption} />
      <Skeleton style={styles.byline} />
      <FloatingHeader />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: SPACING.lg },
  caption: { width: '70%', height: 26, marginLeft: 20 },
  byline: { width: '45%', height: 26, marginLeft: 20 },
});
