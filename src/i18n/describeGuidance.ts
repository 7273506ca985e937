import type { i18n as I18n } from 'i18next';
import type { Entrance, RideGuidance, RouteFare, ServiceWarning } from '@/models/guidance';
import type { RideLeg } from '@/models/route';
import { formatServiceTime } from '@/services/guidance/formatServiceTime';
import { getStation } from '@/services/transit/stations';
import { joinDetails } from './format';

export interface RideNote {
  kind: 'loop' | 'calls' | 'time' | 'access';
  text: string;
}

export function formatServiceWarning(i18n: I18n, warning: ServiceWarning): string {
  if (warning.kind === 'no_service') return i18n.t('route:service.no_service');
  if (warning.kind === 'no_direct_train') {
    return i18n.t('route:service.no_direct_train', { station: getStation(warning.stationId).name });
  }
  return i18n.t(`route:service.${warning.kind}`, { time: formatServiceTime(warning.minute) });
}

function listAccessNotes(i18n: I18n, ride: RideLeg, guidance: RideGuidance): RideNote[] {
  const platforms = [
    { stationId: ride.fromStationId, access: guidance.boardingAccess },
    { stationId: ride.toStationId, access: guidance.alightingAccess },
  ];
  return platforms.flatMap(({ stationId, access }) => {
    if (access !== 'staff_help' && access !== 'booking') return [];
    return {
      kind: 'access',
      text: i18n.t(`route:ride.access.${access}`, { station: getStation(stationId).name }),
    };
  });
}

/** What a rider must know before boarding. */
export function listRideNotes(
  i18n: I18n,
  ride: RideLeg,
  guidance: RideGuidance,
  isAccessibleOnly: boolean,
): RideNote[] {
  const notes: RideNote[] = [];
  if (ride.loopTerminusName !== null) {
    notes.push({
      kind: 'loop',
      text: i18n.t('route:ride.loop', { station: ride.loopTerminusName }),
    });
  }
  if (ride.hasNonStoppingTrains) {
    const station = getStation(ride.toStationId).name;
    notes.push({ kind: 'calls', text: i18n.t('route:ride.nonStopping', { station }) });
  }
  if (ride.isInfrequent) notes.push({ kind: 'time', text: i18n.t('route:ride.infrequent') });
  if (guidance.serviceWarning) {
    notes.push({ kind: 'time', text: formatServiceWarning(i18n, guidance.serviceWarning) });
  }
  return isAccessibleOnly ? [...notes, ...listAccessNotes(i18n, ride, guidance)] : notes;
}

/** "Exit 1 Rue Nélaton". */
export function formatEntrance(
  i18n: I18n,
  { number, name }: Entrance,
  direction: 'exit' | 'entrance',
): string {
  return [i18n.t(`station:sign.${direction}`), number, name].filter(Boolean).join(' ');
}

/** A price is never shown without its tariff year. */
export function formatPrice(i18n: I18n, priceCents: number, year: number): string {
  return i18n.t('route:fare.price', { euros: priceCents / 100, year });
}

export function formatFareSummary(
  i18n: I18n,
  { tickets, totalCents, tariffYear }: RouteFare,
): string {
  return joinDetails([
    tickets.length === 1
      ? i18n.t(`route:fare.tickets.${tickets[0].kind}`)
      : i18n.t('route:fare.ticketCount', { count: tickets.length }),
    totalCents !== null && formatPrice(i18n, totalCents, tariffYear),
  ]);
}
