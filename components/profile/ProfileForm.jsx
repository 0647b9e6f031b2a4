import { Formik } from 'formik';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { sendMutation } from '../../store/api';
import { selectIsOnline } from '../../store/device';
import { uploadFile } from '../../store/uploads/uploadFile';
import { getErrorMessage } from '../../utils/api/errors';
import { goBack } from '../../utils/navigation';
import { displayNameFormSchema, displayNameSchema } from '../../utils/validation';
import DiscardGuard from '../DiscardGuard';
import Footnote from '../Footnote';
import DisplayNameField from '../form/DisplayNameField';
import SubmitButton from '../form/SubmitButton';
import OfflineNotice from '../OfflineNotice';
import AvatarField from './AvatarField';
import BlockingSpinner from './BlockingSpinner';

// An upload on iOS waits for a lost connection to return, and the spinner cannot be cancelled.
const AVATAR_UPLOAD_TIMEOUT_MS = 30_000;

function getInitialValues({ displayName, avatarUrl, avatarKey }) {
  return { displayName, avatar: avatarKey && { uri: avatarUrl, key: avatarKey } };
}

export default function ProfileForm({ user }) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [saveStatus, setSaveStatus] = useState('idle');
  const isSaved = saveStatus === 'saved';

  // Leaves after the render that turns the DiscardGuard off.
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);

  async function getAvatarChange(avatar) {
    if (avatar === null) return { avatarKey: null };
    if (avatar.key) return {};
    const signal = AbortSignal.timeout(AVATAR_UPLOAD_TIMEOUT_MS);
    const file = { uri: avatar.uri, kind: 'avatar', contentType: 'image/jpeg', signal };
    return { avatarKey: await dispatch(uploadFile(file)) };
  }

  async function saveProfile(values, { setStatus }) {
    Keyboard.dismiss();
    setStatus(undefined);
    setSaveStatus('saving');
    try {
      const displayName = displayNameSchema.cast(values.displayName);
      const body = { displayName, ...(await getAvatarChange(values.avatar)) };
      await dispatch(sendMutation('updateMe', { body }));
      setSaveStatus('saved');
    } catch (error) {
      setSaveStatus('idle');
      setStatus({ title: "Your profile wasn't saved", message: getErrorMessage(error) });
    }
  }

  return (
    <Formik
      initialValues={getInitialValues(user)}
      validationSchema={displayNameFormSchema}
      onSubmit={saveProfile}
    >
      {({ dirty }) => (
        <>
          <AvatarField />
          <DisplayNameField />
          <OfflineNotice message="You can save once you're back online." />
          <SubmitButton label="Save" disabled={!isOnline} />
          <Footnote icon="mail">Signed in as {user.email}</Footnote>
          <DiscardGuard isActive={dirty && !isSaved} />
          {saveStatus === 'saving' && <BlockingSpinner label="Saving…" />}
        </>
      )}
    </Formik>
  );
}
