import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { spacing } from '@/constants/theme';
import { SEARCH_FILTERS, type SearchFilter } from '@/services/search/searchPlaces';

interface FilterChipsProps {
  value: SearchFilter;
  onChange: (filter: SearchFilter) => void;
}

export function FilterChips({ value, onChange }: FilterChipsProps): ReactElement {
  const { t } = useTranslation('search');
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      {SEARCH_FILTERS.map((filter) => (
        <Chip
          key={filter}
          label={t(`filters.${filter}`)}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
