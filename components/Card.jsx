import { View } from 'react-native';
import { FLOATING_SHADOW, OUTLINE_WIDTH, RADIUS, createThemedStyles } from '../utils/theme';
import AppPressable from './AppPressable';

/** An outlined surface with no padding. It is a button when given `onPress`. */
export default function Card({ isFloating = false, style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? AppPressable : View;
  return <Container style={[styles.card, isFloating && styles.floating, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderRadius: RADIUS.medium,
    borderCurve: 'continuous',
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
  },
  floating: { boxShadow: FLOATING_SHADOW },
}));
