import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListCell } from '@/components/common/ListCell';
import { SectionTitle } from '@/components/common/SectionTitle';
import { spacing } from '@/constants/theme';
import type { SavedPlace } from '@/models/place';

const GROUP_ORDER = ['station', 'poi', 'address'] as const;

type ListItem =
  | { type: 'title'; kind: SavedPlace['kind'] }
  | { type: 'row'; favorite: SavedPlace; isFirst: boolean; isLast: boolean };

function buildListItems(favorites: SavedPlace[]): ListItem[] {
  return GROUP_ORDER.flatMap((kind): ListItem[] => {
    const group = favorites.filter((favorite) => favorite.kind === kind);
    const rows = group.map((favorite, index): ListItem => ({
      type: 'row',
      favorite,
      isFirst: index === 0,
      isLast: index === group.length - 1,
    }));
    return rows.length === 0 ? [] : [{ type: 'title', kind }, ...rows];
  });
}

interface FavoriteListProps {
  favorites: SavedPlace[];
  renderRow: (favorite: SavedPlace) => ReactElement;
}

/** A virtualized list with one inset group per kind of place. */
export function FavoriteList({ favorites, renderRow }: FavoriteListProps): ReactElement {
  const { t } = useTranslation();
  const items = useMemo(() => buildListItems(favorites), [favorites]);
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => (item.type === 'title' ? item.kind : item.favorite.id)}
      getItemType={(item) => item.type}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      renderItem={({ item }) =>
        item.type === 'title' ? (
          <SectionTitle title={t(`placeGroups.${item.kind}`)} />
        ) : (
          <ListCell isFirst={item.isFirst} isLast={item.isLast}>
            {renderRow(item.favorite)}
          </ListCell>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
});
