import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import MemoryDetail from '../../components/memory/MemoryDetail';
import MemorySkeleton from '../../components/memory/MemorySkeleton';
import MemoryUnavailable from '../../components/memory/MemoryUnavailable';
import { useCommentDrafts } from '../../components/memory/useCommentDrafts';
import { useMemory } from '../../components/memory/useMemory';
import MemoryViewer from '../../components/memory/viewer/MemoryViewer';
import { toastShown } from '../../store/ui';
import { goBack } from '../../utils/navigation';

export default function MemoryScreen() {
  const dispatch = useDispatch();
  const { id, scope } = useLocalSearchParams();
  const { memory, list, isDeleted, error, refetch } = useMemory(id, scope);
  const drafts = useCommentDrafts(id);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const [isDeletedByMe, setIsDeletedByMe] = useState(false);

  // Leaving waits for the render that removes the dialog and DiscardGuard.
  useEffect(() => {
    if (!isDeletedByMe) return;
    dispatch(toastShown('Memory deleted'));
    goBack();
  }, [isDeletedByMe, dispatch]);

  if (isDeletedByMe) return <MemorySkeleton />;
  if (isDeleted || (error && !memory)) {
    return <MemoryUnavailable isDeleted={isDeleted} error={error} onRetry={refetch} />;
  }
  if (!memory) return <MemorySkeleton />;

  return (
    <>
      <MemoryDetail
        key={memory.id}
        memory={memory}
        drafts={drafts}
        isCovered={isViewerOpen}
        onOpenViewer={() => setIsViewerOpen(true)}
        onDeleted={() => setIsDeletedByMe(true)}
      />
      {isViewerOpen && (
        <MemoryViewer
          memory={memory}
          list={list}
          onSelect={(selectedId) => router.setParams({ id: selectedId })}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}
