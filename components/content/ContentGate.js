import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useSelector } from 'react-redux';

import { selectHasContent } from '../../util/state/contentSlice';
import { selectIsOnline } from '../../util/state/deviceSlice';
import { selectIsSyncing, selectLastSyncOutcome } from '../../util/state/syncSlice';
import Button from '../ui/Button';
import Screen from '../ui/Screen';
import Skeleton from '../ui/Skeleton';
import StatusScreen from '../ui/StatusScreen';
import { useSync } from './useSync';

const UNAVAILABLE_TITLE = 'Agenda unavailable — connect once to download';

const STATES = {
  offline: {
    icon: CloudOff,
    title: UNAVAILABLE_TITLE,
    message: 'After that it works without internet.',
  },
  failed: {
    icon: CloudAlert,
    title: UNAVAILABLE_TITLE,
    message:
      "We couldn't reach the congress. Check your connection, or sign in to the Wi-Fi first.",
  },
  notPublished: {
    icon: CalendarClock,
    title: 'Not published yet',
    message: 'The programme will appear here as soon as the organisers publish it.',
  },
};

function MissingContent({ skeletonShape }) {
  const sync = useSync();
  const isOnline = useSelector(selectIsOnline);
  const isSyncing = useSelector(selectIsSyncing);
  const lastOutcome = useSelector(selectLastSyncOutcome);
  const state = isOnline ? !isSyncing && STATES[lastOutcome] : STATES.offline;

  if (!state) {
    return (
      <Screen>
        <Skeleton shape={skeletonShape} />
      </Screen>
    );
  }
  return (
    <StatusScreen {...state}>
      <Button label="Retry" icon={RefreshCw} onPress={() => sync({ isManual: true })} />
    </StatusScreen>
  );
}

/** Renders its children when there is content, and otherwise the reason why there is none. */
export default function ContentGate({ skeletonShape, children }) {
  const hasContent = useSelector(selectHasContent);
  return hasContent ? children : <MissingContent skeletonShape={skeletonShape} />;
}
