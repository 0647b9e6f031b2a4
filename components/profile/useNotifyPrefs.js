import { useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectUser } from '../../store/account';
import { sendMutation } from '../../store/api';
import { toastShown } from '../../store/ui';
import { getErrorMessage } from '../../utils/api/errors';

/** The user's notification toggles. A change shows at once and is rolled back if its save fails. */
export function useNotifyPrefs() {
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const [pendingChanges, setPendingChanges] = useState([]);
  const lastSaveRef = useRef(Promise.resolve());

  async function saveChange(change) {
    try {
      await dispatch(sendMutation('updateMe', { body: { notifyPrefs: change } }));
    } catch (error) {
      dispatch(toastShown(`That change wasn't saved. ${getErrorMessage(error)}`));
    }
    setPendingChanges((changes) => changes.filter((entry) => entry !== change));
  }

  function setNotifyPref(name, isOn) {
    const change = { [name]: isOn };
    setPendingChanges((changes) => [...changes, change]);
    // Saves run one at a time, so that the last tap is also the last write.
    lastSaveRef.current = lastSaveRef.current.then(() => saveChange(change));
  }

  return { notifyPrefs: Object.assign({}, user?.notifyPrefs, ...pendingChanges), setNotifyPref };
}
