import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useNow } from '../../context/NowContext';
import { refreshBadgeIfIdle } from '../../util/account/accountThunks';
import { getCheckInTime } from '../../util/account/badge';
import { selectNeedsSignIn } from '../../util/state/accountSlice';
import { selectEvent } from '../../util/state/contentSlice';
import { selectIsInForeground } from '../../util/state/deviceSlice';
import { SECOND_MS } from '../../util/time/durations';
import { getCurrentDay } from '../../util/time/eventDays';

const POLL_INTERVAL_MS = 10 * SECOND_MS;

/** Refreshes a visible badge on an event day, until it has that day's check-in. */
export function useCheckInPolling(badge) {
  const dispatch = useDispatch();
  const nowMs = useNow();
  const isFocused = useIsFocused();
  const isInForeground = useSelector(selectIsInForeground);
  const needsSignIn = useSelector(selectNeedsSignIn);
  const event = useSelector(selectEvent);

  const currentDay = event ? getCurrentDay(event, nowMs) : null;
  const isAwaitingCheckIn = currentDay !== null && !getCheckInTime(badge, currentDay);
  const shouldPoll = isAwaitingCheckIn && isFocused && isInForeground && !needsSignIn;

  useEffect(() => {
    if (!shouldPoll) return undefined;
    const timer = setInterval(() => dispatch(refreshBadgeIfIdle()), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, shouldPoll]);
}
