import { View } from 'react-native';
import { RADIUS, SPACING, createThemedStyles } from '../../utils/theme';

export default function PageDots({ pageCount, pageIndex }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={`Page ${pageIndex + 1} of ${pageCount}`}
      style={styles.row}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === pageIndex && styles.currentDot]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
  dot: {
    width: 8,
    height: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onOcean,
    opacity: 0.4,
  },
  currentDot: { width: 24, backgroundColor: colors.highlight, opacity: 1 },
}));
