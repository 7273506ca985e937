import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { ListCell } from '@/components/common/ListCell';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { AddressSearchState } from '@/hooks/useAddressSearch';
import { useConnectivityStore } from '@/hooks/useStores';

export function NeedsConnectionLabel(): ReactElement {
  const { t } = useTranslation('search');
  return (
    <View style={styles.label}>
      <Icon name="cloud-outline" size={15} color="textSecondary" />
      <AppText variant="detail" color="textSecondary">
        {t('addresses.needsConnection')}
      </AppText>
    </View>
  );
}

/** Stands in for the online results while the request is pending, or after it failed. */
export function AddressStatus({
  outcome,
  isLoading,
  retrySearch,
}: AddressSearchState): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  const { colors } = useTheme();
  const isOnline = useConnectivityStore((state) => state.isOnline);

  if (isLoading) {
    return (
      <ListCell isFirst isLast>
        <ListRow
          aria-busy
          title={t('addresses.loading')}
          titleColor="textSecondary"
          leading={<ActivityIndicator color={colors.textSecondary} style={styles.spinner} />}
        />
      </ListCell>
    );
  }
  // Offline, the search runs again by itself when the connection returns.
  const action = isOnline ? { label: t('common:actions.retry'), onPress: retrySearch } : undefined;
  return outcome?.status === 'offline' ? (
    <Notice icon="cloud-offline" message={t('addresses.offline')} action={action} />
  ) : (
    <Notice
      icon="alert-circle"
      tone="warning"
      message={t('addresses.unavailable')}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  spinner: { width: 40, height: 40 },
});
