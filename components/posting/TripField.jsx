import { useField } from 'formik';
import { View } from 'react-native';
import { getTripLabel } from '../../utils/album/trips';
import {
  NO_TRIP,
  TRIP_BY_DATE,
  resolveTripChoice,
  suggestTripChoice,
} from '../../utils/posting/tripLinks';
import {
  MIN_TOUCH_SIZE,
  OUTLINE_WIDTH,
  RADIUS,
  SPACING,
  createThemedStyles,
  getTint,
} from '../../utils/theme';
import AppPressable from '../AppPressable';
import AppText from '../AppText';
import Button from '../Button';
import FieldFrame from '../form/FieldFrame';
import Icon from '../Icon';
import Skeleton from '../Skeleton';

function getOptions(trips, items) {
  const spansTrips = suggestTripChoice(trips, items) === TRIP_BY_DATE;
  return [
    ...(spansTrips ? [{ value: TRIP_BY_DATE, label: 'Match each by its date' }] : []),
    ...trips.map((trip) => ({ value: trip.id, label: getTripLabel(trip) })),
    { value: NO_TRIP, label: 'No trip' },
  ];
}

function TripOptions({ name, trips, items }) {
  const styles = useStyles();
  const [{ value }, , { setValue }] = useField(name);
  const selectedValue = resolveTripChoice(value, trips, items);

  return (
    <View role="radiogroup" aria-label="Trip" style={styles.options}>
      {getOptions(trips, items).map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <AppPressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => setValue(option.value)}
            style={[styles.option, isSelected && styles.selected]}
          >
            {isSelected && <Icon name="checkmark" size={16} color="accent" />}
            <AppText variant="label" color={isSelected ? 'accent' : 'text'} style={styles.label}>
              {option.label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

/** The trip link, bound to the formik field `name`. Null for a country without trips. */
export default function TripField({ name, tripsQuery, items }) {
  const styles = useStyles();
  const { data, isFetching, refetch } = tripsQuery;
  if (data?.trips.length === 0) return null;

  return (
    <FieldFrame label="Trip" hint="Optional">
      {data && <TripOptions name={name} trips={data.trips} items={items} />}
      {!data && isFetching && <Skeleton style={styles.placeholder} />}
      {!data && !isFetching && (
        <Button
          label="Trips didn't load. Try again"
          icon="refresh"
          variant="secondary"
          isCompact
          onPress={refetch}
        />
      )}
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.medium,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: getTint(colors, colors.accent) },
  label: { flexShrink: 1 },
  placeholder: { width: '60%', height: MIN_TOUCH_SIZE },
}));
