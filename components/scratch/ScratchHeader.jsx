import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectPartner } from '../../store/account';
import { goBack } from '../../utils/navigation';
import { OUTLINE_WIDTH, RADIUS, SPACING, createThemedStyles } from '../../utils/theme';
import AppText from '../AppText';
import Avatar from '../Avatar';
import IconButton from '../IconButton';
import { useIsCompactLayout } from '../../utils/hooks/useIsCompactLayout';

const LONG_NAME_LENGTH = 18;

export default function ScratchHeader({ country, isPartnerFinished }) {
  const styles = useStyles();
  const partner = useSelector(selectPartner);
  const isCompact = useIsCompactLayout();
  const isLongName = country.name.length > LONG_NAME_LENGTH;
  const [regularVariant, smallVariant] = isCompact ? ['title', 'heading'] : ['display', 'title'];

  return (
    <View style={[styles.header, !isCompact && styles.regularHeader]}>
      <View style={styles.bar}>
        <IconButton icon="close" label="Close" variant="onOcean" onPress={goBack} />
        <View aria-live="polite" style={styles.status}>
          {isPartnerFinished && (
            <>
              <Avatar person={partner} color="partner" size={24} hasBorder style={styles.avatar} />
              <AppText
                variant="label"
                color="onOcean"
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                style={styles.name}
              >
                {partner?.displayName}
              </AppText>
            </>
          )}
          <AppText
            variant="label"
            color="onOcean"
            maxFontSizeMultiplier={1.3}
            style={styles.statusText}
          >
            {isPartnerFinished ? ' has scratched it' : "You're first"}
          </AppText>
        </View>
      </View>
      <View>
        <AppText
          variant={isLongName ? smallVariant : regularVariant}
          color="onOcean"
          align="center"
        >
          {country.name}
        </AppText>
        <AppText color="onOceanSecondary" align="center" maxFontSizeMultiplier={1.3}>
          {isPartnerFinished
            ? 'One layer left. Bring it to color.'
            : 'Rub the foil away with your finger.'}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  regularHeader: { gap: SPACING.lg, paddingTop: SPACING.sm },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  status: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: OUTLINE_WIDTH,
    borderColor: 'rgba(255, 255, 255, 0.2)',
    backgroundColor: colors.oceanOverlay,
  },
  avatar: { marginLeft: -6, marginRight: 6 },
  statusText: { flexShrink: 0 },
  name: { flexShrink: 1 },
}));
