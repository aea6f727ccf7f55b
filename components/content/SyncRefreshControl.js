import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useSelector } from 'react-redux';

import { selectIsSyncing } from '../../util/state/syncSlice';
import { useTheme } from '../ui/theme';
import { useSync } from './useSync';

/** Pull to refresh. On Android the scroll view passes itself in through `props`. */
export default function SyncRefreshControl(props) {
  const { colors } = useTheme();
  const sync = useSync();
  const isSyncing = useSelector(selectIsSyncing);
  const [isPulled, setIsPulled] = useState(false);

  if (isPulled && !isSyncing) setIsPulled(false);

  function handleRefresh() {
    sync({ isManual: true });
    setIsPulled(true);
  }

  return (
    <RefreshControl
      {...props}
      refreshing={isPulled}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
