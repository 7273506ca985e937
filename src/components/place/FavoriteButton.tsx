import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/common/Dialog';
import { IconButton } from '@/components/common/IconButton';
import { useFavorite } from '@/hooks/useFavorite';
import { useFavoritesStore } from '@/hooks/useStores';
import { formatPlaceName } from '@/i18n/describePlace';
import type { Place } from '@/models/place';

/** The star: saves `place` at once, and removes it after a confirmation. */
export function FavoriteButton({ place }: { place: Place }): ReactElement {
  const { t, i18n } = useTranslation(['map', 'common']);
  const favorite = useFavorite(place);
  const { addFavorite, removeFavorite } = useFavoritesStore((state) => state);
  const [isConfirming, setIsConfirming] = useState(false);

  function toggleFavorite(): void {
    void impactAsync(ImpactFeedbackStyle.Light);
    if (favorite) setIsConfirming(true);
    else void addFavorite(place);
  }

  function confirmRemoval(favoriteId: string): void {
    setIsConfirming(false);
    void removeFavorite(favoriteId);
  }

  return (
    <>
      <IconButton
        icon={favorite ? 'star' : 'star-outline'}
        color={favorite ? 'warning' : 'text'}
        label={t(favorite ? 'place.removeFavorite' : 'place.addFavorite')}
        onPress={toggleFavorite}
      />
      {isConfirming && favorite && (
        <Dialog
          title={t('place.removeTitle')}
          message={t('place.removeMessage', { name: formatPlaceName(i18n, favorite) })}
          action={{
            label: t('place.remove'),
            variant: 'danger',
            onPress: () => confirmRemoval(favorite.id),
          }}
          dismissLabel={t('common:actions.cancel')}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
