import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { SPACING, createThemedStyles } from '../utils/theme';
import AppText from './AppText';
import Card from './Card';

/** A card of rows with dividers between them and an optional title above. */
export default function ListGroup({ title, children }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title && (
        <AppText role="heading" variant="label" color="textSecondary" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: SPACING.sm },
  title: { marginHorizontal: SPACING.lg },
  divider: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: colors.outline },
}));
