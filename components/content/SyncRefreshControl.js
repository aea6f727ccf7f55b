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
  const [isRefreshing, setIsRefreshing] = useState(false);

  if (isRefreshing && !isSyncing) setIsRefreshing(false);

  function handleRefresh() {
    sync({ isManual: true });
    setIsRefreshing(true);
  }

  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
