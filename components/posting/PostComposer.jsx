import { useLayoutEffect, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { draftOpened } from '../../store/uploads/slice';
import Camera from './capture/Camera';
import VoiceRecorder from './capture/VoiceRecorder';
import PostForm from './PostForm';
import PostProgress from './PostProgress';

const CAPTURE_VIEWS = { camera: Camera, recorder: VoiceRecorder };

/** One owner's draft for one country: the form, the camera or recorder, and then the uploads. */
export default function PostComposer({ ownerKey, country, linkedTripId }) {
  const dispatch = useDispatch();
  const [view, setView] = useState('form');
  const target = useMemo(() => ({ ownerKey, iso2: country.iso2 }), [ownerKey, country.iso2]);

  // The draft must exist before the form's effects store its fields.
  useLayoutEffect(() => {
    dispatch(draftOpened(target));
  }, [target, dispatch]);

  if (view === 'progress') return <PostProgress country={country} />;

  const CaptureView = CAPTURE_VIEWS[view];
  return (
    <PostForm
      target={target}
      country={country}
      linkedTripId={linkedTripId}
      onOpenView={setView}
      onPosted={() => setView('progress')}
    >
      {CaptureView && <CaptureView target={target} onClose={() => setView('form')} />}
    </PostForm>
  );
}
