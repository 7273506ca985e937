import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { GlassSurface } from '@/components/common/GlassSurface';
import { Icon } from '@/components/common/Icon';
import { radii, spacing } from '@/constants/theme';
import { useConnectivityStore } from '@/hooks/useStores';

/** Small and neutral, because being offline is the app's normal state. */
export function OfflineIndicator(): ReactElement | null {
  const { t } = useTranslation('map');
  const isOnline = useConnectivityStore((state) => state.isOnline);
  if (isOnline) return null;
  return (
    <GlassSurface
      radius={radii.pill}
      accessible
      role="status"
      aria-label={t('offlineDetail')}
      style={styles.pill}
    >
      <Icon name="cloud-offline-outline" size={14} color="textSecondary" />
      <AppText variant="caption" weight="medium" color="textOnFill">
        {t('offline')}
      </AppText>
    </GlassSurface>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: 10,
    pointerEvents: 'none',
  },
});
