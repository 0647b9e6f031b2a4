import { router } from 'expo-router';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { selectCouple, selectPartner } from '../../store/account';
import { getDaysTogether } from '../../utils/daysTogether';
import { useNow } from '../../utils/hooks/useNow';
import { formatCount } from '../../utils/text';
import { SPACING } from '../../utils/theme';
import AppText from '../AppText';
import Card from '../Card';
import CoupleAvatars from '../CoupleAvatars';
import IconButton from '../IconButton';

// Beyond these limits the text does not fit between the avatars and the button.
const MIN_INLINE_WIDTH = 360;
const MAX_INLINE_NAME_LENGTH = 12;

export default function ProfileCard({ user }) {
  const partner = useSelector(selectPartner);
  const couple = useSelector(selectCouple);
  const { dayCount } = getDaysTogether({ user, couple, now: useNow() });
  const subtitle = partner
    ? `with ${partner.displayName} · ${formatCount(dayCount, 'day', 'days')}`
    : user.email;

  const { width, fontScale } = useWindowDimensions();
  const hasLongName = [user, partner].some(
    (person) => person?.displayName.length > MAX_INLINE_NAME_LENGTH,
  );
  const isInline = !hasLongName && width / fontScale >= MIN_INLINE_WIDTH;

  const text = (
    <View style={isInline && styles.inlineText}>
      <AppText variant="heading">{user.displayName}</AppText>
      <AppText variant="caption" color="textSecondary" numberOfLines={partner ? undefined : 1}>
        {subtitle}
      </AppText>
    </View>
  );

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <CoupleAvatars size={52} />
        {isInline && text}
        <IconButton
          icon="pencil"
          label="Edit profile"
          onPress={() => router.navigate('/edit-profile')}
        />
      </View>
      {!isInline && text}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  inlineText: { flex: 1 },
});
