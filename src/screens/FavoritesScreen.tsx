import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { LargeTitle } from '@/components/common/LargeTitle';
import { Screen } from '@/components/common/Screen';
import { StateMessage } from '@/components/common/StateMessage';
import { StorageNotice } from '@/components/common/StorageNotice';
import { TextButton } from '@/components/common/TextButton';
import { FavoriteList } from '@/components/favorites/FavoriteList';
import { FavoriteRow } from '@/components/favorites/FavoriteRow';
import { RenameDialog } from '@/components/favorites/RenameDialog';
import { spacing } from '@/constants/theme';
import { useFavoritesStore, useMapStore, useStorageStore, useToastStore } from '@/hooks/useStores';
import { formatPlaceName } from '@/i18n/describePlace';
import type { SavedPlace } from '@/models/place';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function FavoritesScreen(): ReactElement {
  const { t, i18n } = useTranslation(['favorites', 'common']);
  const { openMap, openSearch } = useAppNavigation();
  const { favorites, removeFavorite, restoreFavorite } = useFavoritesStore((state) => state);
  const isStorageReady = useStorageStore((state) => state.status === 'ready');
  const selectPlace = useMapStore((state) => state.selectPlace);
  const showToast = useToastStore((state) => state.showToast);
  const [isEditing, setIsEditing] = useState(false);
  const [favoriteToRename, setFavoriteToRename] = useState<SavedPlace | null>(null);
  const isEmpty = favorites.length === 0;

  function openFavorite(favorite: SavedPlace): void {
    selectPlace(favorite);
    openMap();
  }

  async function deleteFavorite(favorite: SavedPlace): Promise<void> {
    if (!(await removeFavorite(favorite.id))) return;
    if (favorites.length === 1) setIsEditing(false);
    showToast({
      message: t('deleted', { name: formatPlaceName(i18n, favorite) }),
      action: { label: t('undo'), onPress: () => restoreFavorite(favorite) },
    });
  }

  return (
    <Screen>
      <LargeTitle
        title={t('common:tabs.favorites')}
        trailing={
          !isEmpty && (
            <TextButton
              label={t(isEditing ? 'done' : 'edit')}
              onPress={() => setIsEditing(!isEditing)}
            />
          )
        }
      />
      {isEmpty ? (
        <ScrollView contentContainerStyle={styles.emptyContent}>
          <StorageNotice />
          {isStorageReady && (
            <StateMessage
              icon="star"
              message={t('empty')}
              action={{ label: t('findPlace'), onPress: openSearch }}
            />
          )}
        </ScrollView>
      ) : (
        <FavoriteList
          favorites={favorites}
          renderRow={(favorite) => (
            <FavoriteRow
              favorite={favorite}
              isEditing={isEditing}
              onOpen={openFavorite}
              onRename={setFavoriteToRename}
              onDelete={deleteFavorite}
            />
          )}
        />
      )}
      {favoriteToRename && (
        <RenameDialog favorite={favoriteToRename} onClose={() => setFavoriteToRename(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1, justifyContent: 'center', padding: spacing.md },
});
