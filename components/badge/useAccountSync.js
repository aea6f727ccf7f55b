import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { loadAccount, refreshBadge } from '../../util/account/accountThunks';
import { selectAccountStorageStatus } from '../../util/state/accountSlice';
import { selectIsInForeground, selectIsOnline } from '../../util/state/deviceSlice';

/** Loads the stored account, then refreshes it on launch, return to the foreground and reconnect. */
export function useAccountSync() {
  const dispatch = useDispatch();
  const isLoaded = useSelector(selectAccountStorageStatus) === 'loaded';
  const isOnline = useSelector(selectIsOnline);
  const isInForeground = useSelector(selectIsInForeground);

  // A read that failed, for example before the phone's first unlock, is repeated on each return.
  useEffect(() => {
    if (isInForeground) dispatch(loadAccount());
  }, [dispatch, isInForeground]);

  useEffect(() => {
    if (isLoaded && isOnline && isInForeground) dispatch(refreshBadge());
  }, [dispatch, isLoaded, isOnline, isInForeground]);
}
