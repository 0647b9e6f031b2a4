import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectPartner, selectUser } from '../store/account';
import Avatar from './Avatar';

/** The user's avatar, overlapped by the partner's when there is one. */
export default function CoupleAvatars({ size = 48, style }) {
  const user = useSelector(selectUser);
  const partner = useSelector(selectPartner);
  return (
    <View style={[styles.row, style]}>
      <Avatar person={user} color="accent" size={size} hasBorder />
      {partner && (
        <Avatar
          person={partner}
          color="partner"
          size={size}
          hasBorder
          style={{ marginLeft: -size / 4 }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
