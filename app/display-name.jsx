import { Formik } from 'formik';
import DisplayNameField from '../components/form/DisplayNameField';
import SubmitButton from '../components/form/SubmitButton';
import OnboardingLayout from '../components/onboarding/OnboardingLayout';
import { api } from '../store/api';
import { getErrorMessage } from '../utils/api/errors';
import { displayNameFormSchema } from '../utils/validation';

export default function DisplayNameScreen() {
  const [updateMe] = api.useUpdateMeMutation();

  async function saveDisplayName(values, { setStatus }) {
    const { error } = await updateMe({ body: displayNameFormSchema.cast(values) });
    if (error) setStatus({ title: getErrorMessage(error) });
  }

  return (
    <OnboardingLayout
      title="What should we call you?"
      message="Your partner sees this name. You can change it later."
    >
      <Formik
        initialValues={{ displayName: '' }}
        validationSchema={displayNameFormSchema}
        onSubmit={saveDisplayName}
      >
        {({ handleSubmit }) => (
          <>
            <DisplayNameField onSubmitEditing={() => handleSubmit()} />
            <SubmitButton label="Continue" />
          </>
        )}
      </Formik>
    </OnboardingLayout>
  );
}
