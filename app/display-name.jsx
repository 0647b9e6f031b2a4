import { Formik } from 'formik';
import * as yup from 'yup';
import SubmitButton from '../components/form/SubmitButton';
import TextField from '../components/form/TextField';
import OnboardingLayout from '../components/onboarding/OnboardingLayout';
import { api } from '../store/api';
import { getErrorMessage } from '../utils/api/errors';
import limits from '../utils/api/generated/limits.json';
import { displayNameSchema } from '../utils/validation';

const formSchema = yup.object({ displayName: displayNameSchema });

export default function DisplayNameScreen() {
  const [updateMe] = api.useUpdateMeMutation();

  async function saveDisplayName(values, { setStatus }) {
    const { error } = await updateMe({ body: formSchema.cast(values) });
    if (error) setStatus({ title: getErrorMessage(error) });
  }

  return (
    <OnboardingLayout
      title="What should we call you?"
      message="Your partner sees this name. You can change it later."
    >
      <Formik
        initialValues={{ displayName: '' }}
        validationSchema={formSchema}
        onSubmit={saveDisplayName}
      >
        {({ handleSubmit }) => (
          <>
            <TextField
              name="displayName"
              label="Your name"
              lengthLimit={limits.maxLength.DisplayName}
              autoComplete="given-name"
              autoCapitalize="words"
              enterKeyHint="done"
              onSubmitEditing={() => handleSubmit()}
            />
            <SubmitButton label="Continue" />
          </>
        )}
      </Formik>
    </OnboardingLayout>
  );
}
