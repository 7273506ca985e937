import type { i18n as I18n } from 'i18next';
import type { PlaceCategory } from '@/constants/theme';
import type { Language } from '@/models/language';
import type { Place } from '@/models/place';
import { splitAddress } from '@/services/places/addressPlace';
import { getPlaceName } from '@/services/places/placeName';
import { findPlacePoi, findPlaceStation } from '@/services/places/placeReference';
import { getPoiText } from '@/services/pois/pois';
import { findNearestStation } from '@/services/transit/nearestStation';
import { formatDuration, joinDetails } from './format';

export interface PlaceSummary {
  title: string;
  subtitle: string;
  category: PlaceCategory;
  /** Shown as badges. */
  lineIds: string[];
}

/** Follows the current language, which may differ from the one that `place.label` was stored in. */
export function formatPlaceName(i18n: I18n, place: Place): string {
  if (place.kind === 'position') {
    return i18n.t('location:nearStation', { station: findNearestStation(place).station.name });
  }
  return getPlaceName(place, i18n.language as Language);
}

/** The subtitle of a trip: "from Bastille". */
export function formatOrigin(i18n: I18n, origin: Place): string {
  return origin.kind === 'position'
    ? i18n.t('route:header.fromPosition', { station: findNearestStation(origin).station.name })
    : i18n.t('route:header.from', { origin: formatPlaceName(i18n, origin) });
}

export function formatWalkFromStation(i18n: I18n, place: Place): string {
  const { station, walkMinutes } = findNearestStation(place);
  if (walkMinutes === 0) return station.name;
  const duration = formatDuration(i18n, walkMinutes);
  return i18n.t('walkFromStation', { duration, station: station.name });
}

/** The subtitle of a renamed favorite gives its original name. */
export function describePlace(i18n: I18n, place: Place): PlaceSummary {
  const title = formatPlaceName(i18n, place);

  const station = findPlaceStation(place);
  if (station) {
    const subtitle = joinDetails([title !== station.name && station.name, station.locality]);
    return { title, subtitle, category: 'station', lineIds: station.lineIds };
  }

  const poi = findPlacePoi(place);
  if (poi) {
    const { name } = getPoiText(poi, i18n.language as Language);
    const type = i18n.t(`categories.${poi.category}`);
    const subtitle = joinDetails([type, title !== name && name, poi.locality]);
    return { title, subtitle, category: poi.category, lineIds: [] };
  }

  const { street, town } = splitAddress(place.addressText ?? '');
  const address = title === street ? town : place.addressText;
  return {
    title,
    subtitle: address || formatWalkFromStation(i18n, place),
    category: 'address',
    lineIds: [],
  };
}

/** Adds how to get there: the lines of the nearest station and, for a sight, the walk from it. */
export function describeFavorite(i18n: I18n, place: Place): PlaceSummary {
  const summary = describePlace(i18n, place);
  if (summary.category === 'station') return summary;
  const { lineIds } = findNearestStation(place).station;
  const poi = findPlacePoi(place);
  if (!poi) return { ...summary, lineIds };
  const { name } = getPoiText(poi, i18n.language as Language);
  const subtitle = joinDetails([
    summary.title !== name && name,
    formatWalkFromStation(i18n, place),
  ]);
  return { ...summary, subtitle, lineIds };
}
