import type { i18n as I18n } from 'i18next';
import type { PlaceCategory } from '@/constants/theme';
import { LANGUAGES, type Language } from '@/models/language';
import type { Place } from '@/models/place';
import { splitAddress } from '@/services/places/addressPlace';
import { findPlacePoi, findPlaceStation } from '@/services/places/placeReference';
import { getPoiText } from '@/services/pois/pois';
import { findNearestStation } from '@/services/transit/nearestStation';
import { formatDuration, joinDetails } from './format';

export interface PlaceSummary {
  title: string;
  subtitle: string;
  category: PlaceCategory;
  /** The lines of a station; empty for any other place. */
  lineIds: string[];
}

/** Returns `place.label`, translated unless the user chose it. */
export function formatPlaceName(i18n: I18n, place: Place): string {
  const poi = findPlacePoi(place);
  const hasOwnName = poi && LANGUAGES.some((code) => getPoiText(poi, code).name === place.label);
  return hasOwnName ? getPoiText(poi, i18n.language as Language).name : place.label;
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
    const description = title === name ? i18n.t(`categories.${poi.category}`) : name;
    const subtitle = joinDetails([description, formatWalkFromStation(i18n, place)]);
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
