import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KIND_LABELS } from '../../utils/memoryKinds';
import { RADIUS, SPACING, createThemedStyles } from '../../utils/theme';
import FloatingHeader, { useHeaderOverlap } from '../album/FloatingHeader';
import DiscardGuard from '../DiscardGuard';
import IconButton from '../IconButton';
import CaptionForm from './CaptionForm';
import CommentComposer from './CommentComposer';
import CommentList from './CommentList';
import MemoryActions from './MemoryActions';
import MemoryHero, { HERO_OVERLAP, useHeroHeight } from './MemoryHero';
import MemoryInfo from './MemoryInfo';
import { useFollowEnd } from './useFollowEnd';

/** One memory with its comments. `drafts` is the result of useCommentDrafts. */
export default function MemoryDetail({ memory, drafts, isCovered, onOpenViewer, onDeleted }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const scrollViewRef = useRef(null);
  const { followEnd, scrollViewProps } = useFollowEnd(scrollViewRef);
  const { isOverContent, handleScroll } = useHeaderOverlap(useHeroHeight(memory) - HERO_OVERLAP);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isEditingCaption, setIsEditingCaption] = useState(false);

  function openMenu() {
    KeyboardController.dismiss();
    setIsMenuOpen(true);
  }

  function openViewer() {
    KeyboardController.dismiss();
    if (!isEditingCaption) onOpenViewer();
  }

  function handleCommentSent(sentDraft) {
    drafts.removeSentDraft(sentDraft);
    followEnd();
  }

  return (
    <View aria-hidden={isCovered} style={[styles.screen, isCovered && styles.covered]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={styles.screen}
      >
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          scrollEventThrottle={32}
          onScroll={handleScroll}
          {...scrollViewProps}
        >
          <MemoryHero memory={memory} onOpenViewer={openViewer} />
          <View style={styles.details}>
            <MemoryInfo memory={memory} />
            <CommentList memoryId={memory.id} />
          </View>
        </ScrollView>
        <View style={[styles.footer, { paddingBottom: bottom + SPACING.sm }]}>
          {isEditingCaption ? (
            <CaptionForm memory={memory} onClose={() => setIsEditingCaption(false)} />
          ) : (
            <CommentComposer
              memoryId={memory.id}
              draft={drafts.draft}
              onChangeDraft={drafts.setDraft}
              onFocus={followEnd}
              onSent={handleCommentSent}
            />
          )}
        </View>
      </KeyboardAvoidingView>
      <FloatingHeader
        title={KIND_LABELS[memory.kind]}
        isOpaque={isOverContent}
        isOverMedia={memory.kind !== 'voice'}
        trailing={<IconButton icon="ellipsis-horizontal" label="More" onPress={openMenu} />}
      />
      <MemoryActions
        memory={memory}
        isMenuOpen={isMenuOpen}
        onCloseMenu={() => setIsMenuOpen(false)}
        onEditCaption={() => setIsEditingCaption(true)}
        onDeleted={onDeleted}
      />
      <DiscardGuard isActive={drafts.hasDrafts || isEditingCaption} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  covered: { pointerEvents: 'none' },
  details: {
    gap: SPACING.lg,
    marginTop: -HERO_OVERLAP,
    padding: 20,
    paddingBottom: SPACING.sm,
    borderTopLeftRadius: RADIUS.large,
    borderTopRightRadius: RADIUS.large,
    borderCurve: 'continuous',
    backgroundColor: colors.background,
  },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
}));
