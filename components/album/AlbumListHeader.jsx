import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../utils/theme';
import PendingPosts from '../posting/PendingPosts';

/** The top of both lists of the Album tab. */
export default function AlbumListHeader({ style }) {
  return (
    <View style={[styles.header, style]}>
      <PendingPosts />
      {/* With this second child, the gap appears only below pending posts. */}
      <View />
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md } });
