import { FormikProvider, useFormik } from 'formik';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { api } from '../../store/api';
import { signIn } from '../../store/authentication';
import { toastShown } from '../../store/ui';
import {
  PASSCODE_LENGTH,
  describeSignInFailure,
  normalizePasscode,
  passcodeFormSchema,
} from '../../utils/signIn';
import { FONTS } from '../../utils/theme';
import Button from '../Button';
import SubmitButton from '../form/SubmitButton';
import TextField from '../form/TextField';

export default function PasscodeForm({ email, onChangeEmail }) {
  const dispatch = useDispatch();
  const [requestPasscode, { isLoading: isResending }] = api.useRequestPasscodeMutation();
  const form = useFormik({
    initialValues: { code: '' },
    validationSchema: passcodeFormSchema,
    onSubmit: ({ code }, { setStatus }) =>
      dispatch(signIn({ email, code })).catch((error) => setStatus(describeSignInFailure(error))),
  });

  async function changePasscode(text) {
    const code = normalizePasscode(text);
    if (code === form.values.code) return;
    form.setStatus(undefined);
    await form.setFieldValue('code', code);
    if (code.length === PASSCODE_LENGTH) form.handleSubmit();
  }

  async function resendPasscode() {
    form.resetForm();
    const { error } = await requestPasscode({ body: { email } });
    if (error) form.setStatus(describeSignInFailure(error));
    else dispatch(toastShown('A new passcode is on its way'));
  }

  return (
    <FormikProvider value={form}>
      <TextField
        name="code"
        label="Passcode"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        maxFontSizeMultiplier={1.5}
        onChangeText={changePasscode}
        style={styles.input}
      />
      <SubmitButton label="Sign in" />
      <View style={styles.links}>
        <Button label="Change e-mail" variant="plain" isCompact onPress={onChangeEmail} />
        <Button
          label="Send again"
          variant="plain"
          isCompact
          isLoading={isResending}
          onPress={resendPasscode}
        />
      </View>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONTS.black, fontSize: 26, letterSpacing: 10, textAlign: 'center' },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
