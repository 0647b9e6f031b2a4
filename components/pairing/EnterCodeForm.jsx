import * as Clipboard from 'expo-clipboard';
import { FormikProvider, useFormik } from 'formik';
import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { useSelector } from 'react-redux';
import { api } from '../../store/api';
import { selectIsOnline } from '../../store/device';
import { getErrorMessage } from '../../utils/api/errors';
import { inviteCodeFormSchema, normalizeInviteCode } from '../../utils/inviteCode';
import AppText from '../AppText';
import Button from '../Button';
import SubmitButton from '../form/SubmitButton';
import Notice from '../Notice';
import CodeTiles from './CodeTiles';
import PairingCard from './PairingCard';

const FIELD_LABEL = "Your partner's code";
// Android's predictive keyboards repeat letters when the text changes case under them.
const KEYBOARD_TYPE = Platform.select({ android: 'visible-password', ios: 'ascii-capable' });

export default function EnterCodeForm() {
  const isOnline = useSelector(selectIsOnline);
  const [isFocused, setIsFocused] = useState(false);
  const [joinCouple] = api.useJoinCoupleMutation();
  const form = useFormik({
    initialValues: { code: '' },
    validationSchema: inviteCodeFormSchema,
    async onSubmit(body, { setStatus }) {
      const { error } = await joinCouple({ body });
      if (error) setStatus({ title: getErrorMessage(error) });
    },
  });
  const { code } = form.values;

  const changeCode = (text) => form.resetForm({ values: { code: normalizeInviteCode(text) } });
  const pasteCode = async () => changeCode(await Clipboard.getStringAsync());

  return (
    <FormikProvider value={form}>
      <PairingCard>
        <View style={styles.field}>
          <CodeTiles aria-hidden code={code} cursorIndex={isFocused ? code.length : undefined} />
          <TextInput
            aria-label={FIELD_LABEL}
            value={code}
            onChangeText={changeCode}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            onSubmitEditing={() => form.handleSubmit()}
            autoFocus
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            caretHidden
            keyboardType={KEYBOARD_TYPE}
            enterKeyHint="go"
            style={[StyleSheet.absoluteFill, styles.input]}
          />
        </View>
        <AppText variant="label" color="onOcean">
          {FIELD_LABEL}
        </AppText>
      </PairingCard>
      {form.errors.code && <Notice title={form.errors.code} />}
      <SubmitButton label="Connect" icon="heart" disabled={!isOnline} />
      <Button label="Paste" icon="clipboard-outline" variant="secondary" onPress={pasteCode} />
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  field: { alignSelf: 'stretch' },
  // The tiles show the text. iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent', fontSize: 16 },
});
