import type { Trip } from '@/models/trip';
import type { SqlConnection } from './SqlConnection';

interface TripRow extends Omit<Trip, 'request'> {
  requestJson: string;
}

export async function readLastTrip(connection: SqlConnection): Promise<Trip | null> {
  const rows = await connection.getAllAsync<TripRow>(
    `SELECT request_json AS requestJson, option_index AS optionIndex, planned_at AS plannedAt
     FROM last_trip`,
    [],
  );
  if (rows.length === 0) return null;
  const { requestJson, ...columns } = rows[0];
  return { ...columns, request: JSON.parse(requestJson) };
}

export async function writeLastTrip(connection: SqlConnection, trip: Trip): Promise<void> {
  await connection.runAsync(
    'REPLACE INTO last_trip (id, request_json, option_index, planned_at) VALUES (1, ?, ?, ?)',
    [JSON.stringify(trip.request), trip.optionIndex, trip.plannedAt],
  );
}

export async function deleteLastTrip(connection: SqlConnection): Promise<void> {
  await connection.runAsync('DELETE FROM last_trip', []);
}
