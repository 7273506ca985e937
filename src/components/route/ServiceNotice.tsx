import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { formatServiceWarning } from '@/i18n/describeGuidance';
import { formatLineName } from '@/i18n/format';
import type { RouteGuidance, ServiceWarning } from '@/models/guidance';
import type { Route } from '@/models/route';
import { getLine } from '@/services/transit/lines';
import { getStation } from '@/services/transit/stations';

interface ServiceNoticeProps {
  route: Route;
  guidance: RouteGuidance;
}

function isBlocking({ kind }: ServiceWarning): boolean {
  return kind !== 'near_last' && kind !== 'no_direct_train';
}

/** Shows the warning of the first ride that has no train now or, failing that, the first warning. */
export function ServiceNotice({ route, guidance }: ServiceNoticeProps): ReactElement | null {
  const { t, i18n } = useTranslation('route');
  const rideWarnings = route.legs.flatMap((ride, legIndex) => {
    const warning = guidance[legIndex]?.serviceWarning;
    return ride.type === 'ride' && warning ? { ride, warning } : [];
  });
  if (rideWarnings.length === 0) return null;

  const { ride, warning } =
    rideWarnings.find((entry) => isBlocking(entry.warning)) ?? rideWarnings[0];
  return (
    <Notice
      icon="time"
      tone={isBlocking(warning) ? 'error' : 'warning'}
      title={t(`service.titles.${warning.kind}`)}
      message={t('service.ride', {
        line: formatLineName(i18n, getLine(ride.lineId)),
        station: getStation(ride.fromStationId).name,
        warning: formatServiceWarning(i18n, warning),
      })}
    />
  );
}
