import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useNow } from '../../context/NowContext';
import { MINUTE_MS } from '../../util/time/durations';
import { getCurrentDay } from '../../util/time/eventDays';

const LONG_ABSENCE_MS = 30 * MINUTE_MS;

/**
 * Returns the Agenda's day, which is today unless another is selected. A long absence on an event
 * day, or a press on the open tab, resets the selection. `resetCount` then changes, so that a view
 * keyed by it opens at the current time again.
 */
export function useAgendaDay(event) {
  const navigation = useNavigation();
  const nowMs = useNow();
  const currentDay = getCurrentDay(event, nowMs);
  const [selectedDay, setSelectedDay] = useState(null);
  const [resetCount, setResetCount] = useState(0);
  const [previousNowMs, setPreviousNowMs] = useState(nowMs);

  const resetSelection = useCallback(() => {
    setSelectedDay(null);
    setResetCount((count) => count + 1);
  }, []);

  // The clock does not tick in the background, so a large step is an absence.
  if (nowMs !== previousNowMs) {
    setPreviousNowMs(nowMs);
    if (currentDay && nowMs - previousNowMs > LONG_ABSENCE_MS) resetSelection();
  }

  useEffect(
    () => navigation.addListener('tabPress', () => navigation.isFocused() && resetSelection()),
    [navigation, resetSelection],
  );

  return { day: selectedDay ?? currentDay ?? 1, setDay: setSelectedDay, resetCount };
}
