import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../services/ServicesContext';
import { selectIsForeground } from '../../store/device';
import { saveItemToLibrary } from '../../store/uploads/drafts';
import { SPACING } from '../../utils/theme';
import Notice from '../Notice';
import OpenSettingsButton from '../OpenSettingsButton';

/** Explains that the captures `items` are not in the library, and saves them once allowed. */
export default function LibraryAccessNotice({ ownerKey, items }) {
  const dispatch = useDispatch();
  const { permissions } = useServices();
  const isForeground = useSelector(selectIsForeground);

  const saveItems = useEffectEvent(() =>
    items.forEach((item) => dispatch(saveItemToLibrary(ownerKey, item))),
  );
  useEffect(() => {
    if (!isForeground) return;
    permissions.checkPermission('photos').then((isGranted) => isGranted && saveItems());
  }, [isForeground, permissions]);

  return (
    <View style={styles.container}>
      <Notice
        icon="images"
        color="gold"
        title="Allow access to your photos"
        message="Twofoil needs it to keep a copy of what you take on your phone. You can still post."
      />
      <OpenSettingsButton variant="secondary" isCompact />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.sm } });
