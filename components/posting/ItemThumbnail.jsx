import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { KIND_ICONS } from '../../utils/memoryKinds';
import { RADIUS, createThemedStyles, getTint } from '../../utils/theme';
import Icon from '../Icon';
import { useFileUri } from './useFileUri';

/** An unposted item's thumbnail, or the icon of its kind. `style` gives it its size. */
export default function ItemThumbnail({ item, style }) {
  const styles = useStyles();
  const uri = useFileUri(item.thumbnailPath);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Icon name={KIND_ICONS[item.kind]} size={22} color="accent" />
      {uri && (
        <Image
          source={{ uri }}
          cachePolicy="memory"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    borderCurve: 'continuous',
    backgroundColor: getTint(colors, colors.accent),
  },
}));
