import { FormikProvider } from 'formik';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { api } from '../../store/api';
import { selectIsOnline } from '../../store/device';
import { selectImportCount } from '../../store/uploads/activity';
import { selectDraftItems } from '../../store/uploads/selectors';
import limits from '../../utils/api/generated/limits.json';
import { SPACING, createThemedStyles } from '../../utils/theme';
import Button from '../Button';
import TextField from '../form/TextField';
import OfflineNotice from '../OfflineNotice';
import Screen from '../Screen';
import ScreenHeader from '../ScreenHeader';
import ScreenScrollView from '../ScreenScrollView';
import DraftMedia from './DraftMedia';
import TripField from './TripField';
import { usePostForm } from './usePostForm';

/** Edits the draft of `target`. `children` (the camera or recorder) is shown in its place. */
export default function PostForm({
  target,
  country,
  linkedTripId,
  onOpenView,
  onPosted,
  children,
}) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isOnline = useSelector(selectIsOnline);
  const items = useSelector((state) => selectDraftItems(state, target.iso2));
  const importCount = useSelector(selectImportCount);
  const tripsQuery = api.useListTripsQuery({ iso2: target.iso2 });
  const trips = tripsQuery.data?.trips;
  const formik = usePostForm({ target, items, trips, linkedTripId, onPosted });

  if (children) return children;

  const hasSeveralItems = items.length > 1;
  return (
    <Screen>
      <ScreenHeader title="Post memory" isModal />
      <ScreenScrollView contentStyle={styles.content}>
        <OfflineNotice message="Your draft is saved. Post it when you're back online." />
        <DraftMedia
          target={target}
          country={country}
          items={items}
          importCount={importCount}
          onOpenView={onOpenView}
        />
        <FormikProvider value={formik}>
          <TextField
            name="caption"
            label="Caption"
            hint={hasSeveralItems ? 'Optional, shown on each' : 'Optional'}
            placeholder="What do you want to remember?"
            lengthLimit={limits.maxLength.Caption}
            multiline
          />
          <TripField name="tripChoice" tripsQuery={tripsQuery} items={items} />
        </FormikProvider>
      </ScreenScrollView>
      <KeyboardStickyView
        offset={{ opened: bottom }}
        style={[styles.footer, { paddingBottom: bottom + SPACING.md }]}
      >
        <Button
          label={hasSeveralItems ? `Post ${items.length} memories` : 'Post'}
          disabled={!isOnline || items.length === 0 || importCount > 0 || tripsQuery.isLoading}
          onPress={formik.submitForm}
        />
      </KeyboardStickyView>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingBottom: SPACING.lg },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.background,
  },
}));
