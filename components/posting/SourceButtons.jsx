import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING, useTheme } from '../../utils/theme';
import AppText from '../AppText';
import Card from '../Card';
import IconTile from '../IconTile';

const ICON_SIZE = 44;

function SourceButton({ label, icon, color, isLoading = false, ...props }) {
  const { colors } = useTheme();
  return (
    <Card aria-label={label} aria-busy={isLoading} style={styles.button} {...props}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} style={styles.spinner} />
      ) : (
        <IconTile icon={icon} color={color} size={ICON_SIZE} />
      )}
      <AppText variant="label" align="center" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Card>
  );
}

/** The three ways to add to a draft. `isPicking` lasts while the picker copies the selection. */
export default function SourceButtons({ isPicking, onPick, onOpenCamera, onOpenRecorder }) {
  return (
    <View style={styles.row}>
      <SourceButton
        label="Library"
        icon="images"
        color="blue"
        isLoading={isPicking}
        disabled={isPicking}
        onPress={onPick}
      />
      <SourceButton label="Camera" icon="camera" color="partner" onPress={onOpenCamera} />
      <SourceButton label="Voice note" icon="mic" color="accent" onPress={onOpenRecorder} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  spinner: { height: ICON_SIZE },
});
