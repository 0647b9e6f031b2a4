import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectUser } from '../../store/account';
import { RADIUS, SPACING, createThemedStyles } from '../../utils/theme';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Icon from '../Icon';
import OceanBackground from '../OceanBackground';

const AVATAR_SIZE = 52;

/** The user beside a placeholder for their partner, above a code. */
export default function PairingCard({ children }) {
  const styles = useStyles();
  const user = useSelector(selectUser);
  return (
    <OceanBackground style={styles.card}>
      <View aria-hidden style={styles.people}>
        <Avatar person={user} color="accent" size={AVATAR_SIZE} hasBorder />
        <Icon name="ellipsis-horizontal" size={18} color="onOceanSecondary" />
        <Icon name="heart" size={24} color="highlight" />
        <Icon name="ellipsis-horizontal" size={18} color="onOceanSecondary" />
        <View style={styles.placeholder}>
          <AppText variant="heading" color="onOcean">
            ?
          </AppText>
        </View>
      </View>
      {children}
    </OceanBackground>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    alignItems: 'center',
    gap: 20,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
    borderRadius: RADIUS.large,
    borderCurve: 'continuous',
  },
  people: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  placeholder: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: AVATAR_SIZE / 2,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.onOceanSecondary,
  },
}));
