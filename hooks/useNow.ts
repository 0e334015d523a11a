import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback, useEffect, useState } from 'react';

import { useOnForeground } from './useOnForeground';

/** The current timestamp, refreshed at the turn of each minute. */
export function useNow(): string {
  const [now, setNow] = useState(() => new Date().toISOString());
  const refreshNow = useCallback(() => setNow(new Date().toISOString()), []);

  useOnForeground(refreshNow);
  useEffect(() => {
    const timer = setTimeout(refreshNow, millisecondsInMinute - (Date.now() % millisecondsInMinute));
    return () => clearTimeout(timer);
  }, [now, refreshNow]);

  return now;
}
