import { Formik } from 'formik';
import { api } from '../../store/api';
import { describeSignInFailure, emailFormSchema } from '../../utils/signIn';
import Footnote from '../Footnote';
import SubmitButton from '../form/SubmitButton';
import TextField from '../form/TextField';

export default function EmailForm({ initialEmail, onSent }) {
  const [requestPasscode] = api.useRequestPasscodeMutation();

  async function sendPasscode(values, { setStatus }) {
    const { email } = emailFormSchema.cast(values);
    setStatus(undefined);
    const { error } = await requestPasscode({ body: { email } });
    if (error) setStatus(describeSignInFailure(error));
    else onSent(email);
  }

  return (
    <Formik
      initialValues={{ email: initialEmail }}
      validationSchema={emailFormSchema}
      onSubmit={sendPasscode}
    >
      {({ handleSubmit }) => (
        <>
          <TextField
            name="email"
            label="E-mail"
            placeholder="you@example.com"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={() => handleSubmit()}
          />
          <SubmitButton label="Send me a passcode" />
          <Footnote icon="lock-closed">Only you and your partner ever see your map.</Footnote>
        </>
      )}
    </Formik>
  );
}
