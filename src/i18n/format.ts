import type { i18n as I18n } from 'i18next';
import type { Line } from '@/models/transit';

/** "26 min", or "1 h 05" from an hour up. */
export function formatDuration(i18n: I18n, minutes: number): string {
  if (minutes < 60) return i18n.t('units.minutes', { count: minutes });
  return i18n.t('units.hours', {
    hours: String(Math.floor(minutes / 60)),
    minutes: String(minutes % 60).padStart(2, '0'),
  });
}

/** "330 m" to the nearest 10 m, "1.2 km" from 1 km up, or "12 km" from 10 km up. */
export function formatDistance(i18n: I18n, distanceMeters: number): string {
  const roundedMeters = Math.max(10, Math.round(distanceMeters / 10) * 10);
  if (roundedMeters < 1000) return i18n.t('units.meters', { value: String(roundedMeters) });
  const stepMeters = distanceMeters < 10_000 ? 100 : 1000;
  const value = (Math.round(distanceMeters / stepMeters) * stepMeters) / 1000;
  return i18n.t('units.kilometers', { value });
}

/** "Metro 4", "RER B". */
export function formatLineName(i18n: I18n, line: Line): string {
  return i18n.t(`lineName.${line.mode}`, { name: line.shortName });
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
