import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { useRouteRestrictions } from '@/hooks/useRouteRestrictions';
import { formatServiceWarning } from '@/i18n/describeGuidance';
import { formatLineName } from '@/i18n/format';
import type { Route, RouteRequest } from '@/models/route';
import { buildRouteGuidance } from '@/services/guidance/routeGuidance';
import { findRouteWarning, type RouteWarning } from '@/services/guidance/routeWarning';
import { planRoutes } from '@/services/routing/planRoutes';
import { getLine } from '@/services/transit/lines';
import { getStation } from '@/services/transit/stations';

interface ServiceNoticeProps extends RouteWarning {
  route: Route;
  now: Date;
}

/** True if some option for `request` has at least one ride, and a train for each of its rides. */
function hasRunningOption(request: RouteRequest, now: Date): boolean {
  const plan = planRoutes(request);
  if (plan.status !== 'found') return false;
  return plan.routes
    .filter((option) => option.reason !== 'walk')
    .some((option) => !findRouteWarning(option, buildRouteGuidance(option, now))?.isBlocking);
}

/** Offers to avoid a line that has no train now, if other lines still make the trip. */
export function ServiceNotice({
  route,
  ride,
  warning,
  isBlocking,
  now,
}: ServiceNoticeProps): ReactElement {
  const { t, i18n } = useTranslation('route');
  const { restrictions, avoidLine } = useRouteRestrictions();
  const { lineId } = ride;
  const hasAlternative = useMemo(() => {
    const request = {
      ...restrictions,
      origin: route.originPlace,
      destination: route.destPlace,
      avoidedLineIds: [...restrictions.avoidedLineIds, lineId],
    };
    return isBlocking && hasRunningOption(request, now);
  }, [route, restrictions, lineId, isBlocking, now]);
  const rideText = t('service.ride', {
    line: formatLineName(i18n, getLine(lineId)),
    station: getStation(ride.fromStationId).name,
    warning: formatServiceWarning(i18n, warning),
  });
  const avoidAction = { label: t('restrictions.avoidLine'), onPress: () => avoidLine(lineId) };

  return (
    <Notice
      icon="time"
      tone={isBlocking ? 'error' : 'warning'}
      title={t(`service.titles.${warning.kind}`)}
      message={
        isBlocking && !hasAlternative ? `${rideText}\n${t('service.noAlternative')}` : rideText
      }
      action={hasAlternative ? avoidAction : undefined}
    />
  );
}
