import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/AppContext';
import type { Coordinate } from '@/models/geo';
import { canReadPosition } from '@/services/location/locateUser';

import { useIsAppInForeground } from './useIsAppInForeground';

/**
 * Watches the device's position while `isEnabled` and the app is in the foreground. Never prompts:
 * a change of `permissionRevision` makes it read the permission again.
 */
export function useUserPosition(isEnabled: boolean, permissionRevision: number): Coordinate | null {
  const { locationSource } = useServices();
  const isWatching = useIsAppInForeground() && isEnabled;
  const [position, setPosition] = useState<Coordinate | null>(null);

  useEffect(() => {
    if (!isWatching) return;
    let isCancelled = false;

    async function startWatch(): Promise<(() => void) | null> {
      if (!(await canReadPosition(locationSource)) || isCancelled) return null;
      return locationSource.watchPosition((nextPosition) => {
        if (!isCancelled) setPosition(nextPosition);
      });
    }

    // A watch that fails only leaves the dot out; the locate button reports the cause.
    const watch = startWatch().catch(() => null);
    return () => {
      isCancelled = true;
      void watch.then((stopWatch) => stopWatch?.());
      setPosition(null);
    };
  }, [isWatching, locationSource, permissionRevision]);

  return position;
}
