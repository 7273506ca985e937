import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';

import { useServices } from '@/contexts/AppContext';
import type { Place } from '@/models/place';
import {
  canReadPosition,
  locateUser,
  toOriginPlace,
  type LocationFix,
  type LocationProblem,
} from '@/services/location/locateUser';

import { useIsAppInForeground } from './useIsAppInForeground';

export interface LocationRequest {
  isLocating: boolean;
  /** What `LocationProblemDialog` has to explain. */
  problem: LocationProblem | null;
  requestLocation: () => void;
  /** Clears `problem`, and discards the result of a pending request. */
  cancelRequest: () => void;
  /** Continues with a fix that is outside Paris. */
  acceptFix: (fix: LocationFix) => void;
}

/** The one flow behind every "locate" button. `origin` is ready for use as a route's start. */
export function useLocationRequest(
  onLocated: (origin: Place, fix: LocationFix) => void,
): LocationRequest {
  const { t } = useTranslation('location');
  const { locationSource } = useServices();
  const isInForeground = useIsAppInForeground();
  const [state, setState] = useState<LocationProblem | 'locating' | null>(null);
  const problem = state === 'locating' ? null : state;
  const requestIdRef = useRef(0);
  // A fix can take 15 s, by which time the caller has rendered again.
  const notifyLocated = useLatestCallback(onLocated);

  const cancelRequest = useCallback(() => {
    requestIdRef.current += 1;
    setState(null);
  }, []);
  useEffect(() => cancelRequest, [cancelRequest]);

  function acceptFix(fix: LocationFix): void {
    setState(null);
    const label = t('nearStation', { station: fix.nearest.station.name });
    notifyLocated(toOriginPlace(fix, label), fix);
  }

  async function requestLocation(): Promise<void> {
    const requestId = ++requestIdRef.current;
    setState('locating');
    const result = await locateUser(locationSource);
    if (requestId !== requestIdRef.current) return;
    if (result.status === 'located') acceptFix(result.fix);
    else setState(result);
  }

  // On return from the system settings, a request that they have unblocked goes on by itself.
  const isBlocked = problem?.status === 'denied' || problem?.status === 'services_off';
  const resumeRequest = useEffectEvent(requestLocation);
  useEffect(() => {
    if (!isBlocked || !isInForeground) return;
    let isCurrent = true;
    void canReadPosition(locationSource).then((canRead) => {
      if (canRead && isCurrent) void resumeRequest();
    });
    return () => {
      isCurrent = false;
    };
  }, [isBlocked, isInForeground, locationSource]);

  return { isLocating: state === 'locating', problem, requestLocation, cancelRequest, acceptFix };
}
