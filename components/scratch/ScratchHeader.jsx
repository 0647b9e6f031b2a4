import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectPartner } from '../../store/account';
import { goBack } from '../../utils/navigation';
import { RADIUS, SPACING, useTheme } from '../../utils/theme';
import AppText from '../AppText';
import Avatar from '../Avatar';
import IconButton from '../IconButton';
import { useIsCompactLayout } from './useIsCompactLayout';

const LONG_NAME_LENGTH = 18;

export default function ScratchHeader({ country, isPartnerFinished }) {
  const { colors } = useTheme();
  const partner = useSelector(selectPartner);
  const isCompact = useIsCompactLayout();
  const isLongName = country.name.length > LONG_NAME_LENGTH;
  const [regularVariant, smallVariant] = isCompact ? ['title', 'heading'] : ['display', 'title'];

  return (
    <View style={[styles.header, !isCompact && styles.regularHeader]}>
      <View style={styles.bar}>
        <IconButton icon="close" label="Close" variant="onOcean" onPress={goBack} />
        <View aria-live="polite" style={[styles.status, { backgroundColor: colors.oceanOverlay }]}>
          {isPartnerFinished && (
            <>
              <Avatar person={partner} color="partner" size={24} hasBorder style={styles.avatar} />
              <AppText variant="label" color="onOcean" numberOfLines={1} style={styles.name}>
                {partner?.displayName}
              </AppText>
            </>
          )}
          <AppText variant="label" color="onOcean" maxFontSizeMultiplier={1.3}>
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

const styles = StyleSheet.create({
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
  },
  avatar: { marginLeft: -6, marginRight: 6 },
  name: { flexShrink: 1 },
});
