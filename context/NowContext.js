import { createContext, useContext, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectIsInForeground } from '../util/state/deviceSlice';
import { MINUTE_MS } from '../util/time/durations';
import { useServices } from './ServicesContext';

const NowContext = createContext(null);

export function NowProvider({ children }) {
  const { clock } = useServices();
  const isInForeground = useSelector(selectIsInForeground);
  const [nowMs, setNowMs] = useState(() => clock.now());

  useEffect(() => {
    if (!isInForeground) return undefined;
    let timer;
    function updateNow() {
      const currentMs = clock.now();
      setNowMs(currentMs);
      timer = setTimeout(updateNow, MINUTE_MS - (currentMs % MINUTE_MS));
    }
    updateNow();
    return () => clearTimeout(timer);
  }, [clock, isInForeground]);

  return <NowContext.Provider value={nowMs}>{children}</NowContext.Provider>;
}

/** Returns the time in Unix milliseconds, updated on each minute and on return to the foreground. */
export function useNow() {
  return useContext(NowContext);
}
