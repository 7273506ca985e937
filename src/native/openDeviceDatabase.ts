import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '@/services/database/SqlConnection';

let connection: SqlConnection | undefined;

/**
 * Opens the database once per process, although `App` mounts again when Android recreates its
 * activity and after a restart from the error screen. On Android, a second `openDatabaseAsync`
 * shares the first native connection, which closes when the first object is garbage collected.
 */
export async function openDeviceDatabase(): Promise<SqlConnection> {
  connection ??= await openDatabaseAsync('strapontin.db');
  return connection;
}
