import { useDispatch } from 'react-redux';

import { useToast } from '../../context/ToastContext';
import { logOut } from '../../util/account/accountThunks';

/** Returns a function that deletes the token and the badge, and reports a failure. */
export function useLogOut() {
  const dispatch = useDispatch();
  const { showToast } = useToast();

  return async function runLogOut() {
    if (await dispatch(logOut())) return;
    showToast("Couldn't remove your badge from this phone", { label: 'Retry', onPress: runLogOut });
  };
}
