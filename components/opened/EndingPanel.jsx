import { useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../utils/hooks/useAnnouncement';
import { goToMap } from '../../utils/navigation';
import { RADIUS, SPACING, createThemedStyles } from '../../utils/theme';
import AppText from '../AppText';
import Button from '../Button';
import CoupleAvatars from '../CoupleAvatars';
import { useIsCompactLayout } from '../../utils/hooks/useIsCompactLayout';

const SLIDE_DISTANCE = 400;
const SLIDE_ANIMATION = { duration: 380, easing: Easing.out(Easing.cubic) };
const LONG_TITLE_LENGTH = 20;

/** The panel under a finished country. `actions` are Button props; the first is the primary one. */
export default function EndingPanel({ title, message, actions }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isCompact = useIsCompactLayout();
  const avatarSize = isCompact ? 40 : 54;
  const [regularVariant, smallVariant] = isCompact ? ['title', 'heading'] : ['display', 'title'];

  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => {
    offset.set(withTiming(0, SLIDE_ANIMATION));
  }, [offset]);

  useAnnouncement(`${title} ${message}`);

  return (
    <Animated.View style={[styles.container, { paddingTop: avatarSize / 2 }, slideStyle]}>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.panel}
        contentContainerStyle={[
          styles.content,
          { paddingTop: avatarSize / 2 + SPACING.sm, paddingBottom: bottom + SPACING.md },
        ]}
      >
        <View style={!isCompact && styles.regularText}>
          <AppText
            variant={title.length > LONG_TITLE_LENGTH ? smallVariant : regularVariant}
            align="center"
          >
            {title}
          </AppText>
          <AppText variant={isCompact ? 'caption' : 'body'} color="textSecondary" align="center">
            {message}
          </AppText>
        </View>
        {actions.map((action, index) => (
          <Button
            key={action.label}
            variant={index === 0 ? 'primary' : 'secondary'}
            isCompact={isCompact}
            {...action}
          />
        ))}
        <Button
          label="Back to the map"
          variant={actions.length > 1 ? 'plain' : 'secondary'}
          isCompact={isCompact}
          onPress={goToMap}
        />
      </ScrollView>
      <CoupleAvatars size={avatarSize} style={styles.avatars} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { maxHeight: '65%' },
  panel: {
    flexGrow: 0,
    backgroundColor: colors.background,
    borderTopLeftRadius: RADIUS.large,
    borderTopRightRadius: RADIUS.large,
    borderCurve: 'continuous',
  },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.xl },
  regularText: { gap: SPACING.xs, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  avatars: { position: 'absolute', top: 0, alignSelf: 'center' },
}));
