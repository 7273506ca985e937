import type { Place } from '@/models/place';

/** Equal for two values that denote the same place, whatever their labels. */
export function getPlaceKey({ kind, refId, lat, lon }: Place): string {
  return refId === null ? `${kind}:${lat},${lon}` : `${kind}:${refId}`;
}
