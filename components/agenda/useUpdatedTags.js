import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useSelector } from 'react-redux';

import { selectScheduleChange } from '../../util/state/personalSlice';

export function createUpdatedTags(scheduleChange) {
  if (!scheduleChange) return [];
  return [
    { label: 'Updated', icon: RefreshCw, tone: 'primary' },
    { label: scheduleChange, tone: 'bare' },
  ];
}

/** Returns the tags of a starred session that has moved since it was last opened, else none. */
export function useUpdatedTags(session) {
  return createUpdatedTags(useSelector((state) => selectScheduleChange(state, session.id)));
}
