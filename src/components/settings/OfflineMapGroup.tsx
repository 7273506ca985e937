import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { AppText } from '@/components/common/AppText';
import { Dialog } from '@/components/common/Dialog';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { MIN_ZOOM } from '@/constants/mapStyle';
import { useTileStore, useToastStore } from '@/hooks/useStores';
import { useTileArchive } from '@/hooks/useTileArchive';
import { BYTES_PER_MEGABYTE, MAX_CACHE_BYTE_COUNT } from '@/services/tiles/TileCache';

/** Rounds up to a tenth, so that a cache with one tile does not read as empty. */
function toMegabytes(byteCount: number): number {
  return Math.ceil((10 * byteCount) / BYTES_PER_MEGABYTE) / 10;
}

export function OfflineMapGroup(): ReactElement {
  const { t, i18n } = useTranslation('tiles');
  const { name, manifest } = useTileArchive('street');
  const { status, percent } = useTileStore((state) => state.extractions[name]);
  const cacheByteCount = useTileStore((state) => state.downloads.cacheByteCount);
  const loadCacheSize = useTileStore((state) => state.loadCacheSize);
  const clearCache = useTileStore((state) => state.clearCache);
  const showToast = useToastStore((state) => state.showToast);
  const [clearStep, setClearStep] = useState<'idle' | 'confirming' | 'clearing'>('idle');

  useEffect(() => void loadCacheSize(), [loadCacheSize]);

  async function clearAndReport(): Promise<void> {
    setClearStep('clearing');
    try {
      await clearCache();
      showToast({ message: t('settings.cleared') });
    } catch {
      showToast({ message: t('settings.clearFailed'), tone: 'error' });
    }
    setClearStep('idle');
  }

  const megabytes = toMegabytes(cacheByteCount);
  const isClearing = clearStep === 'clearing';
  const canClear = cacheByteCount > 0 && !isClearing;
  return (
    <>
      <ListGroup title={t('settings.title')} footer={t('settings.footer')}>
        <ListRow
          title={t('settings.bundled')}
          subtitle={t(`settings.status.${status}`, { percent })}
          trailing={
            <AppText color="textSecondary">
              {t('settings.zoomRange', { minZoom: MIN_ZOOM, maxZoom: manifest.maxZoom })}
            </AppText>
          }
        />
        <ListRow
          title={t('settings.cache')}
          subtitle={t('settings.cacheLimit', { megabytes: toMegabytes(MAX_CACHE_BYTE_COUNT) })}
          trailing={
            <AppText color="textSecondary">{t('settings.cacheSize', { megabytes })}</AppText>
          }
        />
        <ListRow
          title={t('settings.clear')}
          titleColor={canClear ? 'dangerText' : 'textSecondary'}
          role="button"
          aria-disabled={!canClear}
          aria-busy={isClearing}
          accessory={isClearing && <ActivityIndicator size={20} />}
          onPress={canClear ? () => setClearStep('confirming') : undefined}
        />
      </ListGroup>
      {clearStep === 'confirming' && (
        <Dialog
          title={t('settings.confirmTitle')}
          message={t('settings.confirmMessage', { megabytes })}
          action={{
            label: t('settings.confirm'),
            variant: 'danger',
            onPress: () => void clearAndReport(),
          }}
          dismissLabel={i18n.t('actions.cancel')}
          onDismiss={() => setClearStep('idle')}
        />
      )}
    </>
  );
}
