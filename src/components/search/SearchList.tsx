import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/common/Icon';
import { ListCell } from '@/components/common/ListCell';
import { ListRow } from '@/components/common/ListRow';
import { SectionTitle } from '@/components/common/SectionTitle';
import { PlaceRow } from '@/components/place/PlaceRow';
import { spacing } from '@/constants/theme';
import type { Place } from '@/models/place';
import { tokenizeQuery } from '@/services/search/parseQuery';
import { MatchedText } from './MatchedText';
import { flattenSections, type SearchListItem, type SearchSection } from './searchSections';

const FIRST_SCREEN_ITEM_COUNT = 14;
/** Each keystroke renders every mounted row again. */
const MOUNTED_SCREEN_COUNT = 3;

interface SearchListProps {
  query: string;
  sections: SearchSection[];
  /** Shortens the long sections, so that they do not hide those below. */
  isCollapsible: boolean;
  header: ReactElement;
  emptyState?: ReactElement;
  onSelect: (place: Place) => void;
}

/** Grouped places. A new `query` scrolls to the top and collapses the sections. */
export function SearchList({
  query,
  sections,
  isCollapsible,
  header,
  emptyState,
  onSelect,
}: SearchListProps): ReactElement {
  const { t } = useTranslation('search');
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<SearchListItem>>(null);
  const queryTokens = useMemo(() => tokenizeQuery(query), [query]);
  const [expansion, setExpansion] = useState({ query, titles: [] as string[] });
  const expandedTitles = expansion.query === query ? expansion.titles : [];

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function renderItem({ item }: { item: SearchListItem }): ReactElement {
    const { title, titleTrailing, status } = item.section;
    switch (item.type) {
      case 'header':
        return (
          <>
            <SectionTitle title={title} trailing={titleTrailing} />
            {status}
          </>
        );
      case 'row':
        return (
          <ListCell isFirst={item.isFirst} isLast={item.isLast}>
            <PlaceRow
              {...item.row}
              renderTitle={(text) => <MatchedText text={text} queryTokens={queryTokens} />}
              onPress={() => onSelect(item.row.place)}
            />
          </ListCell>
        );
      case 'expander':
        return (
          <ListCell isFirst={false} isLast>
            <ListRow
              title={t('showMore')}
              titleColor="accentText"
              aria-label={t('showMoreOf', { section: title })}
              accessory={<Icon name="chevron-down" size={18} color="accentText" />}
              onPress={() => setExpansion({ query, titles: [...expandedTitles, title] })}
            />
          </ListCell>
        );
    }
  }

  // Not FlashList, which throws when a row's layout event arrives after the list has shrunk.
  return (
    <FlatList
      ref={listRef}
      data={flattenSections(sections, (title) => !isCollapsible || expandedTitles.includes(title))}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      initialNumToRender={FIRST_SCREEN_ITEM_COUNT}
      windowSize={MOUNTED_SCREEN_COUNT}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: spacing.md,
        paddingBottom: insets.bottom + spacing.lg,
      }}
    />
  );
}
