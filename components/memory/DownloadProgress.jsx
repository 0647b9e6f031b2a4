import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING, createThemedStyles, useTheme } from '../../utils/theme';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';

/** Covers the screen while a file downloads. It is not a Modal, since the share sheet follows it. */
export default function DownloadProgress({ onCancel }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View accessibilityViewIsModal style={styles.backdrop}>
      <Card isFloating style={styles.card}>
        <ActivityIndicator aria-hidden size="large" color={colors.accent} />
        <AppText role="status" variant="bodyBold" align="center">
          Downloading…
        </AppText>
        <Button label="Cancel" variant="secondary" isCompact onPress={onCancel} />
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
  card: { minWidth: 200, gap: SPACING.md, padding: SPACING.xl },
}));
