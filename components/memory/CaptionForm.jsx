import { FormikProvider, useFormik } from 'formik';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import * as yup from 'yup';
import { api } from '../../store/api';
import { selectIsOnline } from '../../store/device';
import { getErrorMessage } from '../../utils/api/errors';
import limits from '../../utils/api/generated/limits.json';
import { SPACING } from '../../utils/theme';
import { createTextSchema } from '../../utils/validation';
import Button from '../Button';
import TextField from '../form/TextField';
import Notice from '../Notice';
import OfflineNotice from '../OfflineNotice';

const captionSchema = yup.object({ caption: createTextSchema('Caption') });

export default function CaptionForm({ memory, onClose }) {
  const isOnline = useSelector(selectIsOnline);
  const [updateMemory, { error }] = api.useUpdateMemoryMutation();
  const formik = useFormik({
    initialValues: { caption: memory.caption ?? '' },
    validationSchema: captionSchema,
    async onSubmit({ caption }) {
      const body = { caption: caption.trim() || null };
      const result = await updateMemory({ id: memory.id, body });
      if (!result.error) onClose();
    },
  });

  return (
    <FormikProvider value={formik}>
      <OfflineNotice />
      {isOnline && error && <Notice title={getErrorMessage(error)} />}
      <TextField
        name="caption"
        label="Caption"
        lengthLimit={limits.maxLength.Caption}
        autoFocus
        multiline
        style={styles.input}
      />
      <View style={styles.buttons}>
        <Button
          label="Cancel"
          variant="secondary"
          isCompact
          onPress={onClose}
          style={styles.button}
        />
        <Button
          label="Save"
          isCompact
          disabled={!isOnline}
          isLoading={formik.isSubmitting}
          onPress={formik.submitForm}
          style={styles.button}
        />
      </View>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 76, maxHeight: 110 },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
