import type { ServiceSpan, ServiceWarning } from '@/models/guidance';
import type { RideLeg } from '@/models/route';

import type { ServiceTime } from './serviceDay';
import { findServiceSpan, isAllNightService } from './serviceSpans';

const NEAR_LAST_MINUTES = 30;

function findSpanWarning(span: ServiceSpan | null, minute: number): ServiceWarning | null {
  if (span === null) return { kind: 'no_service' };
  if (isAllNightService(span)) return null;
  const { firstMinute, lastMinute } = span;
  if (minute < firstMinute) return { kind: 'before_first', minute: firstMinute };
  if (minute > lastMinute) return { kind: 'past_last', minute: lastMinute };
  if (minute >= lastMinute - NEAR_LAST_MINUTES) return { kind: 'near_last', minute: lastMinute };
  return null;
}

/**
 * `minute` is when the rider reaches the platform. Rides follow the weekday midday patterns, and
 * some lines pair their branches differently at other times. The direct trains of such a ride stop
 * while each of its hops is still served.
 */
export function findServiceWarning(
  { lineId, fromStationId, toStationId, stationIds, minutes }: RideLeg,
  { dayType, minute }: ServiceTime,
): ServiceWarning | null {
  function findSpan(stationId: string, destinationId: string): ServiceSpan | null {
    return findServiceSpan({ stationId, lineId, dayType }, destinationId);
  }

  function isServedDuringRide(stationId: string, destinationId: string): boolean {
    const span = findSpan(stationId, destinationId);
    return !findSpanWarning(span, minute) && !findSpanWarning(span, minute + minutes);
  }

  const directWarning = findSpanWarning(findSpan(fromStationId, toStationId), minute);
  if (directWarning === null) return null;

  const onwardIds = stationIds.slice(1);
  const isEachHopServed = onwardIds.every((id, index) => isServedDuringRide(stationIds[index], id));
  if (!isEachHopServed) return directWarning;
  if (directWarning.kind === 'near_last') return null;

  const reachableIds = onwardIds.filter((id) => isServedDuringRide(fromStationId, id));
  return { kind: 'no_direct_train', stationId: reachableIds[reachableIds.length - 1] };
}
