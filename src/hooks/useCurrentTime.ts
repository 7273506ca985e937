import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const REFRESH_INTERVAL_MS = 60_000;

/** Refreshes every minute, and on a change of app state: timers stop in the background. */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const refreshTime = (): void => setNow(new Date());
    const interval = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refreshTime);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, []);

  return now;
}
