import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useDispatch } from 'react-redux';
import { itemRemoved } from '../../store/uploads/slice';
import { KIND_LABELS } from '../../utils/memoryKinds';
import { RADIUS, SPACING } from '../../utils/theme';
import ConfirmDialog from '../ConfirmDialog';
import Skeleton from '../Skeleton';
import DraftTile from './DraftTile';
import DraftVoiceNote from './DraftVoiceNote';

const MAX_COLUMN_COUNT = 3;
const SINGLE_TILE_ASPECT_RATIO = 3 / 2;

function getTileSize(tileCount, rowWidth) {
  if (tileCount === 1) return { width: rowWidth, height: rowWidth / SINGLE_TILE_ASPECT_RATIO };
  const columnCount = Math.min(tileCount, MAX_COLUMN_COUNT);
  const side = Math.floor((rowWidth - SPACING.sm * (columnCount - 1)) / columnCount);
  return { width: side, height: side };
}

/** The draft's `items`, and a placeholder for each of the `importCount` files being prepared. */
export default function DraftItems({ ownerKey, items, importCount }) {
  const dispatch = useDispatch();
  const { width } = useWindowDimensions();
  const [itemToConfirm, setItemToConfirm] = useState(null);

  const tileItems = items.filter(({ kind }) => kind !== 'voice');
  const voiceItems = items.filter(({ kind }) => kind === 'voice');
  const tileCount = tileItems.length + importCount;
  const tileSize = getTileSize(tileCount, width - 2 * SPACING.lg);

  function removeItem({ id }) {
    setItemToConfirm(null);
    dispatch(itemRemoved({ ownerKey, id }));
  }

  function requestRemoval(item) {
    if (item.isOnlyCopy) setItemToConfirm(item);
    else removeItem(item);
  }

  return (
    <View style={styles.container}>
      {tileCount > 0 && (
        <View style={styles.grid}>
          {tileItems.map((item, index) => (
            <DraftTile
              key={item.id}
              item={item}
              position={index + 1}
              onRemove={() => requestRemoval(item)}
              style={tileSize}
            />
          ))}
          {Array.from({ length: importCount }, (_value, index) => (
            <Skeleton key={index} style={[styles.placeholder, tileSize]} />
          ))}
        </View>
      )}
      {voiceItems.map((item) => (
        <DraftVoiceNote key={item.id} item={item} onRemove={() => requestRemoval(item)} />
      ))}
      {itemToConfirm && (
        <ConfirmDialog
          title={`Delete this ${KIND_LABELS[itemToConfirm.kind].toLowerCase()}?`}
          message="It isn't saved anywhere else."
          confirmLabel="Delete"
          cancelLabel="Keep it"
          onConfirm={() => removeItem(itemToConfirm)}
          onCancel={() => setItemToConfirm(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  placeholder: { borderRadius: RADIUS.small },
});
