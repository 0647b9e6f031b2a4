import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectDraftItems, selectSubmittedItems } from '../../store/uploads/selectors';
import { SPACING } from '../../utils/theme';
import DraftLink from './DraftLink';
import UploadList from './UploadList';

const COLLAPSED_ROW_COUNT = 2;

/** The uploads and drafts of the country `iso2`, or of every country. Null when there are none. */
export default function PendingPosts({ iso2, style }) {
  const submittedItems = useSelector((state) => selectSubmittedItems(state, iso2));
  const draftItems = useSelector((state) => selectDraftItems(state, iso2));
  if (submittedItems.length === 0 && draftItems.length === 0) return null;

  const draftIso2s = [...new Set(draftItems.map((item) => item.iso2))];
  return (
    <View style={[styles.container, style]}>
      <UploadList
        items={submittedItems}
        collapsedCount={COLLAPSED_ROW_COUNT}
        isCountryShown={!iso2}
      />
      {draftIso2s.map((draftIso2) => (
        <DraftLink key={draftIso2} items={draftItems.filter((item) => item.iso2 === draftIso2)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.sm } });
