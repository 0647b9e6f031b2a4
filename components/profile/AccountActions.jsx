import { useIsFocused } from 'expo-router';
import { useSelector } from 'react-redux';
import { selectPartner } from '../../store/account';
import { selectIsForeground } from '../../store/device';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import AlbumExportRow from './AlbumExportRow';
import DeleteAccountDialog from './DeleteAccountDialog';
import LinkRow from './LinkRow';
import SignOutRow from './SignOutRow';
import UnpairDialog from './UnpairDialog';
import { useAlbumExport } from './useAlbumExport';

/** The lower part of Profile. `dialogName` is the screen's one open dialog, or null. */
export default function AccountActions({ dialogName, onDialogChange }) {
  const partner = useSelector(selectPartner);
  const isForeground = useSelector(selectIsForeground);
  const isFocused = useIsFocused();
  const albumExport = useAlbumExport({ canShare: isFocused && isForeground && !dialogName });

  const closeDialog = () => onDialogChange(null);
  const dialogProps = {
    partner,
    onClose: closeDialog,
    onDownload() {
      closeDialog();
      albumExport.startDownload();
    },
  };
  const isDownloading = albumExport.status === 'downloading';
  const destructiveRowProps = {
    disabled: isDownloading,
    detail: isDownloading ? 'Available when the download ends' : undefined,
  };

  return (
    <>
      <ListGroup>
        <LinkRow href="/about" icon="information-circle" iconColor="purple" label="About Twofoil" />
        {partner && <AlbumExportRow albumExport={albumExport} />}
        <SignOutRow
          isDialogOpen={dialogName === 'signOut'}
          onOpenDialog={() => onDialogChange('signOut')}
          onCloseDialog={closeDialog}
        />
      </ListGroup>
      <ListGroup>
        {partner && (
          <ListRow
            icon="heart-dislike"
            label="Unpair"
            onPress={() => onDialogChange('unpair')}
            {...destructiveRowProps}
          />
        )}
        <ListRow
          icon="trash"
          label="Delete my account"
          labelColor="accent"
          onPress={() => onDialogChange('deleteAccount')}
          {...destructiveRowProps}
        />
      </ListGroup>
      {dialogName === 'unpair' && partner && <UnpairDialog {...dialogProps} />}
      {dialogName === 'deleteAccount' && <DeleteAccountDialog {...dialogProps} />}
    </>
  );
}
