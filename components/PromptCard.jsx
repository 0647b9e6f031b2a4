import { StyleSheet, View } from 'react-native';
import { SPACING } from '../utils/theme';
import AppText from './AppText';
import Card from './Card';

/** A floating card of one title and one detail line, between two elements. */
export default function PromptCard({ leading, title, detail, trailing, style, ...cardProps }) {
  return (
    <Card isFloating style={[styles.card, style]} {...cardProps}>
      {leading}
      <View style={styles.text}>
        <AppText
          variant="bodyBold"
          numberOfLines={3}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </AppText>
        {detail && (
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {detail}
          </AppText>
        )}
      </View>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  text: { flex: 1 },
  title: { lineHeight: 20 },
});
