import type { RecentSearch } from '@/models/place';
import type { SqlConnection } from './SqlConnection';

const MAX_RECENT_SEARCH_COUNT = 30;

/** Newest first, by insertion order: the device's clock can move backward. */
export function readRecentSearches(connection: SqlConnection): Promise<RecentSearch[]> {
  return connection.getAllAsync<RecentSearch>(
    `SELECT id, query, label, address_text AS addressText, lat, lon, searched_at AS searchedAt
     FROM recent_searches ORDER BY sequence_number DESC`,
    [],
  );
}

/** Replaces the row with the same `lat` and `lon`, then drops the oldest rows over the limit. */
export async function insertRecentSearch(
  connection: SqlConnection,
  { id, query, label, addressText, lat, lon, searchedAt }: RecentSearch,
): Promise<void> {
  await connection.runAsync(
    `REPLACE INTO recent_searches (id, query, label, address_text, lat, lon, searched_at)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [id, query, label, addressText, lat, lon, searchedAt],
  );
  await connection.runAsync(
    `DELETE FROM recent_searches WHERE sequence_number NOT IN
       (SELECT sequence_number FROM recent_searches ORDER BY sequence_number DESC LIMIT ?)`,
    [MAX_RECENT_SEARCH_COUNT],
  );
}

export async function deleteRecentSearches(connection: SqlConnection): Promise<void> {
  await connection.runAsync('DELETE FROM recent_searches', []);
}
