import { LANGUAGES, type Language } from '@/models/language';
import type { Place } from '@/models/place';
import { getPoiText } from '@/services/pois/pois';
import { findPlacePoi } from './placeReference';

/** Returns `place.label`, translated into `language` unless the user chose it. */
export function getPlaceName(place: Place, language: Language): string {
  const poi = findPlacePoi(place);
  const hasOwnName = poi && LANGUAGES.some((code) => getPoiText(poi, code).name === place.label);
  return hasOwnName ? getPoiText(poi, language).name : place.label;
}
