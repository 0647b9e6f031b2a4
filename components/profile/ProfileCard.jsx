import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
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

export default function ProfileCard({ user }) {
  const partner = useSelector(selectPartner);
  const couple = useSelector(selectCouple);
  const { dayCount } = getDaysTogether({ user, couple, now: useNow() });
  const subtitle = partner
    ? `with ${partner.displayName} · ${formatCount(dayCount, 'day', 'days')}`
    : user.email;

  return (
    <Card style={styles.card}>
      <CoupleAvatars size={52} />
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={2}>
          {user.displayName}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={partner ? 3 : 1}>
          {subtitle}
        </AppText>
      </View>
      <IconButton
        icon="pencil"
        label="Edit profile"
        onPress={() => router.navigate('/edit-profile')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  text: { flex: 1 },
});
