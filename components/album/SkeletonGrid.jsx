import { StyleSheet, View } from 'react-native';
import Skeleton from '../Skeleton';

/** Placeholders for the cells of a list that is loading. */
export default function SkeletonGrid({ columnCount, rowCount, skeletonStyle }) {
  return (
    <View role="progressbar" aria-label="Loading" style={styles.grid}>
      {Array.from({ length: columnCount * rowCount }, (_value, index) => (
        <View key={index} style={{ width: `${100 / columnCount}%` }}>
          <Skeleton style={skeletonStyle} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap' } });
