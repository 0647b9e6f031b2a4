import { useFormikContext } from 'formik';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { SPACING } from '../../utils/theme';
import Avatar from '../Avatar';
import Button from '../Button';

const PICK_FAILED_STATUS = { title: "That picture couldn't be opened. Try another one." };

/** Edits the form's `avatar`: null, the saved `{ uri, key }`, or a picked `{ uri }`. */
export default function AvatarField() {
  const { mediaPicker } = useServices();
  const { values, setFieldValue, setStatus } = useFormikContext();
  const { displayName, avatar } = values;

  async function pickAvatar() {
    setStatus(undefined);
    try {
      const uri = await mediaPicker.pickAvatar();
      if (uri) setFieldValue('avatar', { uri });
    } catch {
      setStatus(PICK_FAILED_STATUS);
    }
  }

  return (
    <View style={styles.field}>
      <Avatar
        person={{ displayName, avatarUrl: avatar?.uri, avatarKey: avatar?.key }}
        color="accent"
        size={120}
      />
      <View style={styles.actions}>
        <Button
          label={avatar ? 'Change photo' : 'Add a photo'}
          icon="image-outline"
          variant="secondary"
          isCompact
          onPress={pickAvatar}
        />
        {avatar && (
          <Button
            label="Remove"
            aria-label="Remove photo"
            variant="destructive"
            isCompact
            onPress={() => setFieldValue('avatar', null)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
});
