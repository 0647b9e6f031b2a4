import { useState } from 'react';

/** Unsent comments by memory id, so that swiping to another memory loses no text. */
export function useCommentDrafts(memoryId) {
  const [draftsById, setDraftsById] = useState({});

  function setDraft(draft) {
    setDraftsById((drafts) => ({ ...drafts, [memoryId]: draft }));
  }

  /** Removes `sentDraft` and keeps whatever was typed while it was being sent. */
  function removeSentDraft(sentDraft) {
    setDraftsById((drafts) => {
      const draft = drafts[memoryId];
      const unsentText = draft.startsWith(sentDraft) ? draft.slice(sentDraft.length) : draft;
      return { ...drafts, [memoryId]: unsentText.trimStart() };
    });
  }

  return {
    draft: draftsById[memoryId] ?? '',
    hasDrafts: Object.values(draftsById).some((draft) => draft.trim() !== ''),
    setDraft,
    removeSentDraft,
  };
}
