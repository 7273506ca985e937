import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStorageStore } from '@/hooks/useStores';
import { Notice } from './Notice';

/** Renders nothing unless the database could not be opened. */
export function StorageNotice(): ReactElement | null {
  const { t } = useTranslation();
  const status = useStorageStore((state) => state.status);
  const loadUserData = useStorageStore((state) => state.loadUserData);
  if (status !== 'unavailable') return null;
  return (
    <Notice
      tone="warning"
      icon="warning"
      title={t('storage.unavailableTitle')}
      message={t('storage.unavailableMessage')}
      action={{ label: t('actions.retry'), onPress: loadUserData }}
    />
  );
}
