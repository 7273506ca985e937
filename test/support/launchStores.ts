import { createI18n } from '@/i18n/createI18n';
import type { AppServices } from '@/contexts/AppServices';
import { createAppStores } from '@/stores/createAppStores';

/** Creates the stores as a launch does, without rendering. Also seeds data before `launchApp`. */
export async function launchStores(services: AppServices) {
  const stores = createAppStores(services, createI18n('en'));
  await stores.storage.getState().loadUserData();
  return stores;
}
