import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { acknowledgeScheduleChange, selectScheduleChange } from '../../util/state/personalSlice';

/** Clears the session's "Updated" mark while its screen shows, and returns the change to show. */
export function useAcknowledgedScheduleChange(session) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const unseenChange = useSelector((state) => selectScheduleChange(state, session.id));
  const [shownChange, setShownChange] = useState(unseenChange);

  if (unseenChange && unseenChange !== shownChange) setShownChange(unseenChange);

  useEffect(() => {
    if (isFocused && unseenChange) dispatch(acknowledgeScheduleChange(session));
  }, [dispatch, isFocused, session, unseenChange]);

  return shownChange;
}
