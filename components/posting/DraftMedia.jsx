import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { pickFromLibrary } from '../../store/uploads/drafts';
import Notice from '../Notice';
import DraftItems from './DraftItems';
import EmptyDraft from './EmptyDraft';
import LibraryAccessNotice from './LibraryAccessNotice';
import SourceButtons from './SourceButtons';

const PICKER_REJECTION = {
  name: 'Your selection',
  reason: "It couldn't be opened. If it's in the cloud, check your connection and try again.",
};

/** The media of a draft, the buttons that add to it, and the reasons why files were refused. */
export default function DraftMedia({ target, country, items, importCount, onOpenView }) {
  const dispatch = useDispatch();
  const [isPicking, setIsPicking] = useState(false);
  const [rejections, setRejections] = useState([]);
  const { ownerKey } = target;
  const isEmpty = items.length + importCount === 0;
  const unsavedItems = items.filter((item) => item.isLibrarySaveRefused);

  async function pickMedia() {
    setRejections([]);
    setIsPicking(true);
    setRejections(await dispatch(pickFromLibrary(target)).catch(() => [PICKER_REJECTION]));
    setIsPicking(false);
  }

  return (
    <>
      {isEmpty && rejections.length === 0 && <EmptyDraft country={country} />}
      <SourceButtons
        isPicking={isPicking}
        onPick={pickMedia}
        onOpenCamera={() => onOpenView('camera')}
        onOpenRecorder={() => onOpenView('recorder')}
      />
      {rejections.map(({ name, reason }, index) => (
        <Notice key={index} title={`${name} wasn't added`} message={reason} />
      ))}
      {unsavedItems.length > 0 && <LibraryAccessNotice ownerKey={ownerKey} items={unsavedItems} />}
      {!isEmpty && <DraftItems ownerKey={ownerKey} items={items} importCount={importCount} />}
    </>
  );
}
