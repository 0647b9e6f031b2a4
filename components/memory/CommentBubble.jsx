import { View } from 'react-native';
import { formatTimeAgo } from '../../utils/dates';
import { MIN_TOUCH_SIZE, OUTLINE_WIDTH, SPACING, createThemedStyles } from '../../utils/theme';
import AppPressable from '../AppPressable';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Icon from '../Icon';
import { useAuthor } from './useAuthor';

export default function CommentBubble({ comment, now, onDelete }) {
  const styles = useStyles();
  const author = useAuthor(comment.authorId);
  return (
    <View style={styles.row}>
      <Avatar person={author.person} color={author.color} size={28} />
      <View style={styles.bubble}>
        <AppText selectable>{comment.text}</AppText>
        <AppText variant="caption" color="textSecondary">
          {author.name} · {formatTimeAgo(comment.createdAt, now)}
        </AppText>
      </View>
      {author.isMe && (
        <AppPressable aria-label="Delete comment" onPress={onDelete} style={styles.deleteButton}>
          <Icon name="trash-outline" size={17} color="textSecondary" />
        </AppPressable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  bubble: {
    flexShrink: 1,
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 20,
    borderBottomLeftRadius: 6,
    borderCurve: 'continuous',
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  deleteButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -SPACING.sm,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
}));
