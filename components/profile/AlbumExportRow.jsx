import { useKeepAwake } from 'expo-keep-awake';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../store/device';
import { BYTES_PER_MEGABYTE } from '../../utils/numbers';
import { SPACING } from '../../utils/theme';
import Button from '../Button';
import Icon from '../Icon';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import Notice from '../Notice';
import ProgressBar from '../ProgressBar';

const ICON_PROPS = { icon: 'download', iconColor: 'blue' };

function formatMegabytes(byteCount) {
  return (byteCount / BYTES_PER_MEGABYTE).toLocaleString('en-US', { maximumFractionDigits: 1 });
}

function DownloadProgress({ downloadedBytes, mediaSizeBytes, onCancel }) {
  // Auto-lock would suspend the app and break the connection.
  useKeepAwake('albumExport', { suppressDeactivateWarnings: true });
  // The ZIP is slightly larger than the media in it.
  const countedBytes = Math.min(downloadedBytes, mediaSizeBytes);
  const detail = mediaSizeBytes
    ? `${formatMegabytes(countedBytes)} of ${formatMegabytes(mediaSizeBytes)} MB. Keep Twofoil open.`
    : 'Getting everything ready…';

  return (
    <View>
      <ListRow
        {...ICON_PROPS}
        label="Downloading…"
        detail={detail}
        trailing={<IconButton icon="close" label="Cancel download" onPress={onCancel} />}
      />
      <ProgressBar
        label="Download"
        color="blue"
        progress={mediaSizeBytes ? countedBytes / mediaSizeBytes : 0}
        style={styles.footer}
      />
    </View>
  );
}

/** "Download our memories" in each state of `albumExport`, which comes from useAlbumExport. */
export default function AlbumExportRow({ albumExport }) {
  const isOnline = useSelector(selectIsOnline);
  const { status, startDownload, cancelDownload, shareArchive } = albumExport;

  if (status === 'downloading') {
    return <DownloadProgress {...albumExport} onCancel={cancelDownload} />;
  }
  return (
    <View>
      <ListRow
        {...ICON_PROPS}
        label="Download our memories"
        detail={isOnline ? 'The whole album in one ZIP' : "You're offline"}
        trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
        disabled={!isOnline}
        onPress={startDownload}
      />
      {status === 'failed' && (
        <View style={styles.footer}>
          <Notice
            title="The download didn't finish"
            message="Nothing was saved. Check your connection and the free space on your phone."
          />
          <Button
            label="Try again"
            icon="refresh"
            variant="secondary"
            isCompact
            disabled={!isOnline}
            onPress={startDownload}
          />
        </View>
      )}
      {status === 'downloaded' && (
        <View style={styles.footer}>
          <Notice
            icon="checkmark-circle"
            color="partner"
            title="Your ZIP is ready"
            message="Save it outside Twofoil. This copy is removed when you unpair or sign out."
          />
          <Button
            label="Save the ZIP"
            icon="share-outline"
            variant="secondary"
            isCompact
            onPress={shareArchive}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, marginHorizontal: SPACING.lg, marginBottom: SPACING.lg },
});
