import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectOwnerKey } from '../../store/account';
import { selectIsOnline } from '../../store/device';
import { selectUploadProgress } from '../../store/uploads/activity';
import { itemRemoved, itemRetried } from '../../store/uploads/slice';
import { getCountry } from '../../utils/countries';
import { KIND_LABELS } from '../../utils/memoryKinds';
import { toWholePercent } from '../../utils/text';
import { SPACING } from '../../utils/theme';
import AppText from '../AppText';
import Button from '../Button';
import ConfirmDialog from '../ConfirmDialog';
import IconButton from '../IconButton';
import ProgressBar from '../ProgressBar';
import ItemThumbnail from './ItemThumbnail';

function getStatusText(progress, isOnline) {
  if (!isOnline) return 'Waiting for a connection';
  if (progress === null) return 'Waiting';
  return progress < 1 ? `Uploading ${toWholePercent(progress)}%` : 'Finishing';
}

export default function PendingPostRow({ item, isCountryShown, style }) {
  const dispatch = useDispatch();
  const ownerKey = useSelector(selectOwnerKey);
  const isOnline = useSelector(selectIsOnline);
  const progress = useSelector((state) => selectUploadProgress(state, item.id));
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);

  const { id, failure } = item;
  const label = KIND_LABELS[item.kind];
  const noun = label.toLowerCase();
  // A transient failure is retried as soon as the phone is back online.
  const needsRetry = Boolean(failure) && (isOnline || !failure.isTransient);

  return (
    <View style={[styles.container, style]}>
      <View style={styles.row}>
        <ItemThumbnail item={item} style={styles.thumbnail} />
        <View style={styles.details}>
          <AppText variant="label" numberOfLines={1}>
            {isCountryShown ? `${label} · ${getCountry(item.iso2).name}` : label}
          </AppText>
          {needsRetry ? (
            <AppText role="alert" aria-live="polite" variant="caption" color="accent">
              {failure.message}
            </AppText>
          ) : (
            <>
              <ProgressBar progress={progress ?? 0} label={`${label} upload`} />
              <AppText variant="caption" color="textSecondary">
                {getStatusText(progress, isOnline)}
              </AppText>
            </>
          )}
        </View>
        <IconButton
          icon="close"
          label={`Cancel ${noun} upload`}
          onPress={() => setIsConfirmingCancel(true)}
        />
      </View>
      {needsRetry && (
        <Button
          label="Retry"
          icon="refresh"
          variant="secondary"
          isCompact
          disabled={!isOnline}
          onPress={() => dispatch(itemRetried({ ownerKey, id }))}
        />
      )}
      {isConfirmingCancel && (
        <ConfirmDialog
          title="Cancel this upload?"
          message={`The ${noun} won't be posted, and Twofoil's copy of it will be deleted.`}
          confirmLabel="Cancel upload"
          cancelLabel="Keep it"
          onConfirm={() => dispatch(itemRemoved({ ownerKey, id }))}
          onCancel={() => setIsConfirmingCancel(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, padding: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  thumbnail: { width: 56, height: 56 },
  details: { flex: 1, gap: SPACING.xs },
});
