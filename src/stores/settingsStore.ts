import { createStore, type StoreApi } from 'zustand';
import { DEFAULT_SETTINGS, type Settings } from '@/models/settings';
import { writeSettings } from '@/services/database/settingsTable';
import type { StoreDependencies } from './StoreDependencies';

export interface SettingsState extends Settings {
  /** Resolves to true if `changes` took effect. */
  updateSettings: (changes: Partial<Settings>) => Promise<boolean>;
}

export function createSettingsStore({
  isStorageReady,
  saveChange,
}: StoreDependencies): StoreApi<SettingsState> {
  return createStore((set) => ({
    ...DEFAULT_SETTINGS,
    async updateSettings(changes) {
      // Without a database the map must still change its display mode, until the next launch.
      if (!isStorageReady()) {
        set(changes);
        return true;
      }
      return saveChange(
        (connection) => writeSettings(connection, changes),
        () => set(changes),
      );
    },
  }));
}
