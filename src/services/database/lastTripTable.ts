import type { Trip } from '@/models/trip';
import type { SqlConnection } from './SqlConnection';

interface TripRow extends Omit<Trip, 'origin' | 'destination'> {
  originJson: string;
  destinationJson: string;
}

export async function readLastTrip(connection: SqlConnection): Promise<Trip | null> {
  const rows = await connection.getAllAsync<TripRow>(
    `SELECT origin_json AS originJson, destination_json AS destinationJson,
            option_index AS optionIndex, planned_at AS plannedAt
     FROM last_trip`,
    [],
  );
  if (rows.length === 0) return null;
  const { originJson, destinationJson, ...columns } = rows[0];
  return { ...columns, origin: JSON.parse(originJson), destination: JSON.parse(destinationJson) };
}

export async function writeLastTrip(
  connection: SqlConnection,
  { origin, destination, optionIndex, plannedAt }: Trip,
): Promise<void> {
  await connection.runAsync(
    `REPLACE INTO last_trip (id, origin_json, destination_json, option_index, planned_at)
     VALUES (1, ?, ?, ?, ?)`,
    [JSON.stringify(origin), JSON.stringify(destination), optionIndex, plannedAt],
  );
}

export async function deleteLastTrip(connection: SqlConnection): Promise<void> {
  await connection.runAsync('DELETE FROM last_trip', []);
}
