import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '@/services/database/SqlConnection';

export function openDeviceDatabase(): Promise<SqlConnection> {
  return openDatabaseAsync('strapontin.db');
}
