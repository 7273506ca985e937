import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/contexts/AppContext';
import { formatPlaceName } from '@/i18n/describePlace';
import type { SavedPlace } from '@/models/place';
import type { Toast } from '@/stores/toastStore';

/**
 * Returns a function that deletes a favorite, and resolves to true if the deletion was stored.
 * Deletions made while the toast is visible share its Undo: the second tap of a double tap lands
 * on the next row, and must not make the first deletion permanent.
 */
export function useUndoableDelete(): (favorite: SavedPlace) => Promise<boolean> {
  const { t, i18n } = useTranslation('favorites');
  const { stores } = useAppContext();
  const batchRef = useRef<{ toast: Toast; favorites: SavedPlace[] }>(null);

  return async (favorite) => {
    const { removeFavorite, restoreFavorite } = stores.favorites.getState();
    if (!(await removeFavorite(favorite.id))) return false;

    const { toast: visibleToast, showToast } = stores.toast.getState();
    const batch = batchRef.current;
    const favorites = batch?.toast === visibleToast ? [...batch.favorites, favorite] : [favorite];
    const toast = {
      message: t('deleted', { count: favorites.length, name: formatPlaceName(i18n, favorite) }),
      action: { label: t('undo'), onPress: () => favorites.forEach(restoreFavorite) },
    };
    batchRef.current = { toast, favorites };
    showToast(toast);
    return true;
  };
}
