import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { formatServiceWarning } from '@/i18n/describeGuidance';
import { formatLineName } from '@/i18n/format';
import type { RouteGuidance } from '@/models/guidance';
import type { Route } from '@/models/route';
import { getLine } from '@/services/transit/lines';
import { getStation } from '@/services/transit/stations';

interface ServiceNoticeProps {
  route: Route;
  guidance: RouteGuidance;
}

/** Warns of the first ride that has no train now or, failing that, of the first near its last. */
export function ServiceNotice({ route, guidance }: ServiceNoticeProps): ReactElement | null {
  const { t, i18n } = useTranslation('route');
  const rideWarnings = route.legs.flatMap((ride, legIndex) => {
    const warning = guidance[legIndex]?.serviceWarning;
    return ride.type === 'ride' && warning ? { ride, warning } : [];
  });
  if (rideWarnings.length === 0) return null;

  const { ride, warning } =
    rideWarnings.find((entry) => entry.warning.kind !== 'near_last') ?? rideWarnings[0];
  return (
    <Notice
      icon="moon"
      tone={warning.kind === 'near_last' ? 'warning' : 'error'}
      title={t(`service.titles.${warning.kind}`)}
      message={t('service.ride', {
        line: formatLineName(i18n, getLine(ride.lineId)),
        station: getStation(ride.fromStationId).name,
        warning: formatServiceWarning(i18n, warning),
      })}
    />
  );
}
