import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/contexts/AppContext';

const REFRESH_INTERVAL_MS = 60_000;

/** Refreshes every minute, and on a change of app state: timers stop in the background. */
export function useCurrentTime(): Date {
  const { getCurrentTime } = useServices();
  const [now, setNow] = useState(getCurrentTime);

  useEffect(() => {
    const refreshTime = (): void => setNow(getCurrentTime());
    const interval = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refreshTime);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [getCurrentTime]);

  return now;
}
