import { useSelector } from 'react-redux';

import { useOpenTab } from '../../context/useOpenTab';
import { selectIsContentStale, selectIsSyncing } from '../../util/state/syncSlice';
import Button from '../ui/Button';
import Screen from '../ui/Screen';
import Skeleton from '../ui/Skeleton';
import StatusScreen from '../ui/StatusScreen';

/** The screen of a link whose target is not in the content. Its button opens `tab`. */
export default function MissingItemScreen({ icon, title, tab, buttonLabel }) {
  const openTab = useOpenTab();
  const isSyncing = useSelector(selectIsSyncing);
  const isStale = useSelector(selectIsContentStale);

  // The running sync may bring the target.
  if (isSyncing) {
    return (
      <Screen>
        <Skeleton />
      </Screen>
    );
  }
  return (
    <StatusScreen
      icon={icon}
      title={title}
      message={
        isStale
          ? 'It was removed, or added since your last update. Connect to check.'
          : 'The organisers may have removed it.'
      }
    >
      <Button label={buttonLabel} onPress={() => openTab(tab)} />
    </StatusScreen>
  );
}
