import type { SavedPlace } from '@/models/place';
import { getPlaceKey } from '@/services/places/placeKey';
import type { SqlConnection } from './SqlConnection';

/** Oldest first, so that a new favorite does not move the others. */
export function readSavedPlaces(connection: SqlConnection): Promise<SavedPlace[]> {
  return connection.getAllAsync<SavedPlace>(
    `SELECT id, kind, ref_id AS refId, label, address_text AS addressText, lat, lon,
            nearest_station_id AS nearestStationId, created_at AS createdAt
     FROM saved_places ORDER BY created_at, rowid`,
    [],
  );
}

/** Does nothing if the same place is already saved. */
export async function insertSavedPlace(
  connection: SqlConnection,
  place: SavedPlace,
): Promise<void> {
  const { id, kind, refId, label, addressText, lat, lon, nearestStationId, createdAt } = place;
  await connection.runAsync(
    `INSERT INTO saved_places
       (id, place_key, kind, ref_id, label, address_text, lat, lon, nearest_station_id, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (place_key) DO NOTHING`,
    [
      id,
      getPlaceKey(place),
      kind,
      refId,
      label,
      addressText,
      lat,
      lon,
      nearestStationId,
      createdAt,
    ],
  );
}

export async function updateSavedPlaceLabel(
  connection: SqlConnection,
  id: string,
  label: string,
): Promise<void> {
  await connection.runAsync('UPDATE saved_places SET label = ? WHERE id = ?', [label, id]);
}

export async function deleteSavedPlace(connection: SqlConnection, id: string): Promise<void> {
  await connection.runAsync('DELETE FROM saved_places WHERE id = ?', [id]);
}
