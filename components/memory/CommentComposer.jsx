import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { StyleSheet, TextInput, View, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { api } from '../../store/api';
import { selectIsOnline } from '../../store/device';
import { getErrorMessage } from '../../utils/api/errors';
import limits from '../../utils/api/generated/limits.json';
import { RADIUS, SPACING, useTheme } from '../../utils/theme';
import { countCodePoints } from '../../utils/validation';
import { useFieldStyles } from '../form/fieldStyles';
import IconButton from '../IconButton';
import Notice from '../Notice';
import OfflineNotice from '../OfflineNotice';

const MAX_LENGTH = limits.maxLength.CommentText;
const INPUT_HEIGHT = 48;

/** The input for a new comment. Its owner keeps `draft`, and gets the sent one in `onSent`. */
export default function CommentComposer({ memoryId, draft, onChangeDraft, onFocus, onSent }) {
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  const isOnline = useSelector(selectIsOnline);
  const [createComment, { error, isLoading }] = api.useCreateCommentMutation();
  const unconfirmedBodyRef = useRef(null);
  const singleLineStyle = { height: INPUT_HEIGHT * useWindowDimensions().fontScale };

  const text = draft.trim();
  const length = countCodePoints(text);
  const isTooLong = length > MAX_LENGTH;

  async function sendComment() {
    // The same text keeps its id, so a retry after a lost response creates one comment.
    if (unconfirmedBodyRef.current?.text !== text) {
      unconfirmedBodyRef.current = { id: randomUUID(), memoryId, text };
    }
    const result = await createComment({ body: unconfirmedBodyRef.current });
    if (result.error) return;
    unconfirmedBodyRef.current = null;
    onSent(draft);
  }

  return (
    <>
      <OfflineNotice message="You can comment when you're back online." />
      {isOnline && error && (
        <Notice title="Your comment wasn't sent" message={getErrorMessage(error)} />
      )}
      {isTooLong && (
        <Notice title={`Use ${MAX_LENGTH} characters or fewer (${length}/${MAX_LENGTH})`} />
      )}
      <View style={styles.row}>
        <TextInput
          aria-label="Add a comment"
          placeholder="Add a comment"
          placeholderTextColor={colors.textSecondary}
          multiline
          value={draft}
          onChangeText={onChangeDraft}
          onFocus={onFocus}
          style={[fieldStyles.box, fieldStyles.input, styles.input, !draft && singleLineStyle]}
        />
        <IconButton
          icon="arrow-up"
          label="Send comment"
          variant="primary"
          size={INPUT_HEIGHT}
          aria-busy={isLoading}
          disabled={!isOnline || isLoading || length === 0 || isTooLong}
          onPress={sendComment}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  input: {
    flex: 1,
    minHeight: INPUT_HEIGHT,
    maxHeight: 120,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.medium,
  },
});
