import { useState } from 'react';
import { useAppContext } from '@/contexts/AppContext';

const MAX_TRIP_AGE_MS = 3 * 60 * 60 * 1000;

/** True if the stored trip was recent at launch, so that the rider may still be on it. */
export function useIsLaunchedMidTrip(): boolean {
  const { services, stores } = useAppContext();
  const [isMidTrip] = useState(() => {
    const { trip } = stores.route.getState();
    if (trip === null) return false;
    return services.getCurrentTime().getTime() - Date.parse(trip.plannedAt) < MAX_TRIP_AGE_MS;
  });
  return isMidTrip;
}
