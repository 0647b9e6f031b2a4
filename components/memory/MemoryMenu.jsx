import { Pressable, StyleSheet, View } from 'react-native';
import { useBackHandler } from '../../utils/hooks/useBackHandler';
import { SPACING, createThemedStyles } from '../../utils/theme';
import { useHeaderHeight } from '../album/FloatingHeader';
import Card from '../Card';
import ListRow from '../ListRow';

/**
 * A popover of `{ label, icon, color, onSelect }` items below the header. It is not a Modal, because
 * iOS cannot present the share sheet or a dialog while one is closing.
 */
export default function MemoryMenu({ items, onClose }) {
  const styles = useStyles();
  const headerHeight = useHeaderHeight();
  useBackHandler(onClose);

  function selectItem(item) {
    onClose();
    item.onSelect();
  }

  return (
    <View accessibilityViewIsModal onAccessibilityEscape={onClose} style={styles.backdrop}>
      <Pressable
        role="button"
        aria-label="Close menu"
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <Card isFloating style={[styles.menu, { marginTop: headerHeight }]}>
        {items.map((item) => (
          <ListRow
            key={item.label}
            aria-label={item.label}
            label={item.label}
            icon={item.icon}
            iconColor={item.color}
            onPress={() => selectItem(item)}
          />
        ))}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  menu: { alignSelf: 'flex-end', width: 250, marginRight: SPACING.lg, paddingVertical: SPACING.xs },
}));
