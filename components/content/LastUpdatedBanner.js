import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useSelector } from 'react-redux';

import { selectTimeZone, selectZoneLabel } from '../../util/state/contentSlice';
import { selectLastContentSync } from '../../util/state/settingsSlice';
import { selectIsContentStale } from '../../util/state/syncSlice';
import { createTimestamp, formatDateTime } from '../../util/time/format';
import Notice from '../ui/Notice';

/** Shows while the phone is offline and after a failed sync. */
export default function LastUpdatedBanner() {
  const isStale = useSelector(selectIsContentStale);
  const lastSync = useSelector(selectLastContentSync);
  const timeZone = useSelector(selectTimeZone);
  const zoneLabel = useSelector(selectZoneLabel);

  if (!isStale) return null;
  const message = lastSync
    ? `Last updated ${formatDateTime(createTimestamp(lastSync, timeZone))} ${zoneLabel}`
    : 'Showing the saved programme';
  return <Notice icon={CloudOff} message={message} />;
}
