import { View } from 'react-native';
import { RADIUS, SPACING, createThemedStyles, getTint } from '../utils/theme';
import AppPressable from './AppPressable';
import AppText from './AppText';
import Icon from './Icon';

const ICONS_BY_ROUTE = { index: 'earth', album: 'images', profile: 'person-circle' };

export default function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();

  function selectTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textSecondary';
        const icon = ICONS_BY_ROUTE[route.name];
        const { title } = descriptors[route.key].options;
        return (
          <AppPressable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
            </View>
            <AppText variant="label" color={color} maxFontSizeMultiplier={1.3} style={styles.title}>
              {title}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm, paddingBottom: 6 },
  indicator: {
    overflow: 'hidden',
    width: 60,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  selectedIndicator: { backgroundColor: getTint(colors, colors.accent) },
  title: { fontSize: 12, lineHeight: 16 },
}));
