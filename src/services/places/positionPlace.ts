import type { Coordinate } from '@/models/geo';
import type { Place } from '@/models/place';

export function toPositionPlace(label: string, { lat, lon }: Coordinate): Place {
  return { kind: 'position', refId: null, label, addressText: null, lat, lon };
}
