import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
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
import { useUndoableDelete } from '@/components/favorites/useUndoableDelete';
import { spacing } from '@/constants/theme';
import { useFavoritesStore, useMapStore, useStorageStore } from '@/hooks/useStores';
import type { SavedPlace } from '@/models/place';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function FavoritesScreen(): ReactElement {
  const { t } = useTranslation(['favorites', 'common']);
  const { openMap, openSearch } = useAppNavigation();
  const favorites = useFavoritesStore((state) => state.favorites);
  const isStorageReady = useStorageStore((state) => state.status === 'ready');
  const selectPlace = useMapStore((state) => state.selectPlace);
  const deleteWithUndo = useUndoableDelete();
  const [isEditing, setIsEditing] = useState(false);
  const [favoriteToRename, setFavoriteToRename] = useState<SavedPlace | null>(null);
  const isEmpty = favorites.length === 0;

  // Rows do not open in edit mode, so the mode ends when the user leaves the tab.
  useFocusEffect(useCallback(() => () => setIsEditing(false), []));

  function openFavorite(favorite: SavedPlace): void {
    selectPlace(favorite);
    openMap();
  }

  async function deleteFavorite(favorite: SavedPlace): Promise<void> {
    if ((await deleteWithUndo(favorite)) && favorites.length === 1) setIsEditing(false);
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
        <ScrollView
          contentContainerStyle={[styles.emptyContent, isStorageReady && styles.centered]}
        >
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
  emptyContent: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  centered: { flexGrow: 1, justifyContent: 'center' },
});
