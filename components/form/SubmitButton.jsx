import { useFormikContext } from 'formik';
import Button from '../Button';
import Notice from '../Notice';

/** Submits the enclosing formik form. A `status` of `{ title, message }` is shown above it. */
export default function SubmitButton(buttonProps) {
  const { status, isSubmitting, handleSubmit } = useFormikContext();
  return (
    <>
      {status && <Notice {...status} />}
      <Button isLoading={isSubmitting} onPress={handleSubmit} {...buttonProps} />
    </>
  );
}
