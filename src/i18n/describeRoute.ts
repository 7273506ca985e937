import type { i18n as I18n } from 'i18next';
import type { Leg, RideLeg, Route } from '@/models/route';
import { getLine } from '@/services/transit/lines';
import { getStation } from '@/services/transit/stations';
import { formatPlaceName } from './describePlace';
import { formatDistance, formatDuration, formatLineName, joinDetails } from './format';

/** "A", "A or B", "A, B or C". */
function joinAlternatives(i18n: I18n, values: (string | number)[]): string {
  const last = String(values[values.length - 1]);
  if (values.length === 1) return last;
  return `${values.slice(0, -1).join(', ')} ${i18n.t('route:ride.or')} ${last}`;
}

/** The direction as it is signed on the boarding platform. */
export function formatDirection(i18n: I18n, ride: RideLeg): string {
  return ride.loopTerminusName ?? joinAlternatives(i18n, ride.terminusNames);
}

/** "3 stops", or "3 or 11 stops" where express and local trains both call. */
export function formatStopCount(i18n: I18n, { stopCounts }: RideLeg): string {
  return i18n.t('route:ride.stops', {
    count: Math.max(...stopCounts),
    value: joinAlternatives(i18n, stopCounts),
  });
}

export function getLegEndNames(i18n: I18n, route: Route, leg: Leg): { from: string; to: string } {
  const { fromStationId, toStationId } = leg;
  return {
    from: fromStationId ? getStation(fromStationId).name : formatPlaceName(i18n, route.originPlace),
    to: toStationId ? getStation(toStationId).name : formatPlaceName(i18n, route.destPlace),
  };
}

/** One sentence without its full stop, for screen readers and for sharing. */
export function describeLeg(i18n: I18n, route: Route, leg: Leg): string {
  const values = {
    ...getLegEndNames(i18n, route, leg),
    duration: formatDuration(i18n, leg.minutes),
  };
  switch (leg.type) {
    case 'walk':
      return i18n.t('route:walk.sentence', {
        ...values,
        distance: formatDistance(i18n, leg.distanceMeters),
      });
    case 'transfer':
      if (leg.fromStationId !== leg.toStationId)
        return i18n.t('route:transfer.linkSentence', values);
      return i18n.t('route:transfer.sentence', {
        ...values,
        walk: formatDuration(i18n, leg.walkMinutes),
        wait: formatDuration(i18n, leg.waitMinutes),
      });
    case 'ride':
      return i18n.t('route:ride.sentence', {
        ...values,
        line: formatLineName(i18n, getLine(leg.lineId)),
        terminus: formatDirection(i18n, leg),
        stops: formatStopCount(i18n, leg),
      });
  }
}

export function formatRouteAsText(i18n: I18n, route: Route): string {
  const title = i18n.t('route:share.title', {
    origin: formatPlaceName(i18n, route.originPlace),
    destination: formatPlaceName(i18n, route.destPlace),
  });
  const summary = joinDetails([
    formatDuration(i18n, route.totalMinutes),
    i18n.t('route:transfers', { count: route.transfers }),
  ]);
  const steps = route.legs.map((leg, index) => `${index + 1}. ${describeLeg(i18n, route, leg)}.`);
  return [title, summary, '', ...steps].join('\n');
}
