import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Share from 'lucide-react-native/icons/share';
import { useSelector } from 'react-redux';

import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useShare } from '../../context/useShare';
import { createCalendarEvent, createShareText } from '../../util/agenda/sessionExport';
import { selectContent, selectSession } from '../../util/state/contentSlice';
import IconButton from '../ui/IconButton';

/** The header buttons of the session screen. */
export default function SessionActions({ sessionId }) {
  const { calendar } = useServices();
  const { showToast } = useToast();
  const shareText = useShare();
  const content = useSelector(selectContent);
  const session = useSelector((state) => selectSession(state, sessionId));

  if (!session) return null;

  function addToCalendar() {
    calendar
      .addEvent(createCalendarEvent(session, content))
      .catch(() => showToast("Couldn't open your calendar. Check that this app may use it."));
  }

  return (
    <>
      <IconButton icon={CalendarPlus} label="Add to calendar" onPress={addToCalendar} />
      <IconButton
        icon={Share}
        label="Share session"
        onPress={() => shareText(createShareText(session, content.event))}
      />
    </>
  );
}
