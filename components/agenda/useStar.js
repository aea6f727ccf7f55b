import { useDispatch, useSelector, useStore } from 'react-redux';

import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import {
  putStar,
  removeStar,
  selectIsStarred,
  selectStar,
  starSession,
} from '../../util/state/personalSlice';

/** Returns a function that removes a session's star and offers Undo. */
export function useRemoveStarWithUndo() {
  const store = useStore();
  const { showToast } = useToast();

  return (sessionId) => {
    const star = selectStar(store.getState(), sessionId);
    if (!star) return;
    store.dispatch(removeStar(sessionId));
    showToast('Removed from My agenda', {
      label: 'Undo',
      onPress: () => store.dispatch(putStar(star)),
    });
  };
}

/** @param {{ offersUndo?: boolean }} options Set where removing the star also removes the row. */
export function useStar(session, { offersUndo = false } = {}) {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const removeStarWithUndo = useRemoveStarWithUndo();
  const isStarred = useSelector((state) => selectIsStarred(state, session.id));

  function toggleStar() {
    haptics.tap();
    if (!isStarred) dispatch(starSession(session));
    else if (offersUndo) removeStarWithUndo(session.id);
    else dispatch(removeStar(session.id));
  }

  return { isStarred, toggleStar };
}
