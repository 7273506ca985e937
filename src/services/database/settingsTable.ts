import { DEFAULT_SETTINGS, type Settings } from '@/models/settings';
import type { SqlConnection } from './SqlConnection';

export async function readSettings(connection: SqlConnection): Promise<Settings> {
  const rows = await connection.getAllAsync<{ name: string; jsonValue: string }>(
    'SELECT name, json_value AS jsonValue FROM settings',
    [],
  );
  const storedEntries = rows.map((row) => [row.name, JSON.parse(row.jsonValue)]);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(storedEntries) };
}

export async function writeSettings(
  connection: SqlConnection,
  changes: Partial<Settings>,
): Promise<void> {
  for (const [name, value] of Object.entries(changes)) {
    await connection.runAsync('REPLACE INTO settings (name, json_value) VALUES (?, ?)', [
      name,
      JSON.stringify(value),
    ]);
  }
}
