import type { SqlConnection } from './SqlConnection';

/** Entry N upgrades the schema from version N to N + 1. Append only: never edit a released one. */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE settings (
     name TEXT PRIMARY KEY,
     json_value TEXT NOT NULL
   );
   CREATE TABLE saved_places (
     id TEXT PRIMARY KEY,
     place_key TEXT NOT NULL UNIQUE,
     kind TEXT NOT NULL,
     ref_id TEXT,
     label TEXT NOT NULL,
     address_text TEXT,
     lat REAL NOT NULL,
     lon REAL NOT NULL,
     nearest_station_id TEXT NOT NULL,
     created_at TEXT NOT NULL
   );
   CREATE TABLE recent_searches (
     sequence_number INTEGER PRIMARY KEY AUTOINCREMENT,
     id TEXT NOT NULL,
     query TEXT NOT NULL,
     label TEXT NOT NULL,
     address_text TEXT NOT NULL,
     lat REAL NOT NULL,
     lon REAL NOT NULL,
     searched_at TEXT NOT NULL,
     UNIQUE (lat, lon)
   );
   CREATE TABLE quiz_sessions (
     sequence_number INTEGER PRIMARY KEY AUTOINCREMENT,
     id TEXT NOT NULL UNIQUE,
     question_ids_json TEXT NOT NULL,
     answers_json TEXT NOT NULL,
     score INTEGER NOT NULL,
     state TEXT NOT NULL,
     started_at TEXT NOT NULL
   );
   CREATE TABLE last_trip (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     origin_json TEXT NOT NULL,
     destination_json TEXT NOT NULL,
     option_index INTEGER NOT NULL,
     planned_at TEXT NOT NULL
   );`,
];

/** Applies each pending migration in its own transaction. Rejects a newer schema untouched. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<void> {
  const [{ user_version: storedVersion }] = await connection.getAllAsync<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  );
  if (storedVersion > migrations.length) {
    throw new Error(`user_version must be at most ${migrations.length}, received ${storedVersion}`);
  }
  for (let version = storedVersion; version < migrations.length; version += 1) {
    await connection.withTransactionAsync(async () => {
      await connection.execAsync(migrations[version]);
      await connection.execAsync(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
