import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../utils/theme';
import Button from '../Button';
import SpinnerCard from '../SpinnerCard';

/** Covers the screen while a file downloads. It is not a Modal, since the share sheet follows it. */
export default function DownloadProgress({ onCancel }) {
  const styles = useStyles();
  return (
    <View accessibilityViewIsModal style={styles.backdrop}>
      <SpinnerCard label="Downloading…">
        <Button label="Cancel" variant="secondary" isCompact onPress={onCancel} />
      </SpinnerCard>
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
}));
