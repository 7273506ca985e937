import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useSettingsStore } from '@/hooks/useStores';
import type { RouteGuidance } from '@/models/guidance';
import type { RouteOption } from '@/models/route';
import { computeRouteFare } from '@/services/fares/computeRouteFare';
import { buildRouteGuidance } from '@/services/guidance/routeGuidance';
import { findRouteWarning } from '@/services/guidance/routeWarning';
import { hasNotableSaving, RouteOptionCard } from './RouteOptionCard';
import { RouteTimeline } from './RouteTimeline';
import { ServiceNotice } from './ServiceNotice';
import { TicketGroup } from './TicketGroup';

/** No source says which exits have a lift, so these hints could lead a wheelchair to stairs. */
function removeExitHints(guidance: RouteGuidance): RouteGuidance {
  return guidance.map(
    (ride) => ride && { ...ride, entrance: null, exit: null, boardingPosition: null },
  );
}

interface RouteDetailsProps {
  options: RouteOption[];
  route: RouteOption;
  onSelectOption: (optionIndex: number) => void;
}

/** The option cards, then the warnings, timeline and tickets of the selected `route`. */
export function RouteDetails({ options, route, onSelectOption }: RouteDetailsProps): ReactElement {
  const { t } = useTranslation('route');
  const now = useCurrentTime();
  const isAccessibleOnly = useSettingsStore((state) => state.isAccessibleOnly);
  const details = useMemo(
    () =>
      options.map((option) => {
        const guidance = buildRouteGuidance(option, now);
        return { guidance, routeWarning: findRouteWarning(option, guidance) };
      }),
    [options, now],
  );
  const { guidance, routeWarning } = details[options.indexOf(route)];
  const fare = computeRouteFare(route);

  function formatReason({ reason, originPlace, destPlace }: RouteOption): string {
    if (reason !== 'best' || !options.some(hasNotableSaving)) return t(`reasons.${reason}`);
    // "Best route" beside a faster option would read as a contradiction.
    const areStationsChosen = originPlace.kind === 'station' && destPlace.kind === 'station';
    return t(areStationsChosen ? 'reasons.chosen_stations' : 'reasons.nearest_stations');
  }

  return (
    <>
      {routeWarning && <ServiceNotice {...routeWarning} route={route} now={now} />}
      {options.map((option, optionIndex) => (
        <RouteOptionCard
          key={optionIndex}
          option={option}
          reasonText={formatReason(option)}
          routeWarning={details[optionIndex].routeWarning}
          isSelected={option === route}
          onSelect={() => onSelectOption(optionIndex)}
        />
      ))}
      {fare.tickets.some((ticket) => ticket.kind === 'airport') && (
        <Notice icon="airplane" title={t('fare.airportTitle')} message={t('fare.airportMessage')} />
      )}
      <RouteTimeline
        route={route}
        guidance={isAccessibleOnly ? removeExitHints(guidance) : guidance}
      />
      <TicketGroup fare={fare} />
    </>
  );
}
