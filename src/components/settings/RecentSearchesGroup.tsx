import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/common/Dialog';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { useRecentSearchesStore } from '@/hooks/useStores';

export function RecentSearchesGroup(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const count = useRecentSearchesStore((state) => state.recentSearches.length);
  const clearRecentSearches = useRecentSearchesStore((state) => state.clearRecentSearches);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmClear(): void {
    setIsConfirming(false);
    void clearRecentSearches();
  }

  return (
    <>
      <ListGroup title={t('recentSearches.title')}>
        <ListRow
          title={t('recentSearches.clear')}
          titleColor={count > 0 ? 'dangerText' : 'textSecondary'}
          subtitle={t('recentSearches.count', { count })}
          role="button"
          aria-disabled={count === 0}
          onPress={count > 0 ? () => setIsConfirming(true) : undefined}
        />
      </ListGroup>
      {isConfirming && (
        <Dialog
          title={t('recentSearches.confirmTitle')}
          message={t('recentSearches.confirmMessage')}
          action={{ label: t('common:actions.clear'), variant: 'danger', onPress: confirmClear }}
          dismissLabel={t('common:actions.cancel')}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
