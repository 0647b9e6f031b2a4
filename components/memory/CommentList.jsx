import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { api } from '../../store/api';
import { useNow } from '../../utils/hooks/useNow';
import { SPACING } from '../../utils/theme';
import AppText from '../AppText';
import DeleteDialog from '../DeleteDialog';
import RetryNotice from '../RetryNotice';
import Skeleton from '../Skeleton';
import CommentBubble from './CommentBubble';

export default function CommentList({ memoryId }) {
  const { currentData, error, refetch } = api.useListCommentsQuery({ memoryId });
  const [idToDelete, setIdToDelete] = useState(null);
  const now = useNow();
  const closeDialog = () => setIdToDelete(null);

  if (!currentData) {
    if (error) return <RetryNotice title="The comments didn't load" onRetry={refetch} />;
    return <Skeleton style={styles.skeleton} />;
  }
  return (
    <View style={styles.list}>
      {currentData.comments.length === 0 && (
        <AppText color="textSecondary" align="center" style={styles.emptyText}>
          No comments yet. What do you remember?
        </AppText>
      )}
      {currentData.comments.map((comment) => (
        <CommentBubble
          key={comment.id}
          comment={comment}
          now={now}
          onDelete={() => setIdToDelete(comment.id)}
        />
      ))}
      {idToDelete && (
        <DeleteDialog
          title="Delete this comment?"
          message="It will be gone for both of you."
          endpointName="deleteComment"
          id={idToDelete}
          onDeleted={closeDialog}
          onCancel={closeDialog}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  emptyText: { paddingVertical: SPACING.lg },
  skeleton: { width: '70%', height: 62 },
});
