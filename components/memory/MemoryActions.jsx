import { useState } from 'react';
import Button from '../Button';
import DeleteDialog from '../DeleteDialog';
import Dialog from '../Dialog';
import OpenSettingsButton from '../OpenSettingsButton';
import DownloadProgress from './DownloadProgress';
import MemoryMenu from './MemoryMenu';
import { useAuthor } from './useAuthor';
import { useMemoryDownload } from './useMemoryDownload';

/** A memory's menu, and the progress and dialogs that its items lead to. */
export default function MemoryActions({
  memory,
  isMenuOpen,
  onCloseMenu,
  onEditCaption,
  onDeleted,
}) {
  const { isMe } = useAuthor(memory.authorId);
  const [dialogName, setDialogName] = useState(null);
  const closeDialog = () => setDialogName(null);
  const download = useMemoryDownload(memory, {
    onPermissionDenied: () => setDialogName('permission'),
  });

  const items = [
    // The photo library takes no audio. The share sheet can save a voice note as a file.
    memory.kind !== 'voice' && {
      label: 'Save to photos',
      icon: 'download',
      color: 'partner',
      onSelect: download.saveMemory,
    },
    { label: 'Share', icon: 'share', color: 'blue', onSelect: download.shareMemory },
    isMe && {
      label: memory.caption ? 'Edit caption' : 'Add caption',
      icon: 'pencil',
      color: 'purple',
      onSelect: onEditCaption,
    },
    isMe && {
      label: 'Delete memory',
      icon: 'trash',
      color: 'accent',
      onSelect: () => setDialogName('delete'),
    },
  ].filter(Boolean);

  return (
    <>
      {isMenuOpen && <MemoryMenu items={items} onClose={onCloseMenu} />}
      {download.isDownloading && <DownloadProgress onCancel={download.cancelDownload} />}
      {dialogName === 'delete' && (
        <DeleteDialog
          title="Delete this memory?"
          message="It and its comments will be gone for both of you. This can't be undone."
          endpointName="deleteMemory"
          id={memory.id}
          onDeleted={onDeleted}
          onCancel={closeDialog}
        />
      )}
      {dialogName === 'permission' && (
        <Dialog
          illustration="permissionPhotos"
          title="Allow access to your photos"
          message="Twofoil needs it to save this memory to your phone. Turn it on in Settings."
          onClose={closeDialog}
        >
          <OpenSettingsButton />
          <Button label="Not now" variant="secondary" onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}
