import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Chip } from '@/components/common/Chip';
import { GlassSurface } from '@/components/common/GlassSurface';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TARGET_SIZE, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useFavoritesStore, useMapStore } from '@/hooks/useStores';
import { formatPlaceName } from '@/i18n/describePlace';

/** The Favorites tab lists the rest. */
const MAX_SHORTCUT_COUNT = 8;

interface SearchPanelProps {
  onOpenSearch: () => void;
  onOpenSettings: () => void;
}

/** The search bar, the Settings button and a shortcut to each of the first favorites. */
export function SearchPanel({ onOpenSearch, onOpenSettings }: SearchPanelProps): ReactElement {
  const { t, i18n } = useTranslation('map');
  const { colors } = useTheme();
  const favorites = useFavoritesStore((state) => state.favorites);
  const selectPlace = useMapStore((state) => state.selectPlace);
  return (
    <GlassSurface radius={radii.panel} style={styles.panel}>
      <View style={styles.searchRow}>
        <Touchable
          aria-label={t('search')}
          onPress={() => onOpenSearch()}
          style={[styles.field, { backgroundColor: colors.fill }]}
        >
          <Icon name="search" color="textOnFill" />
          <AppText color="textOnFill" numberOfLines={1} style={styles.placeholder}>
            {t('searchPlaceholder')}
          </AppText>
        </Touchable>
        <IconButton icon="settings-outline" label={t('settings')} onPress={onOpenSettings} />
      </View>
      {favorites.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.shortcuts}
          contentContainerStyle={styles.shortcutRow}
        >
          {favorites.slice(0, MAX_SHORTCUT_COUNT).map((favorite) => (
            <Chip
              key={favorite.id}
              label={formatPlaceName(i18n, favorite)}
              leading={<Icon name="star" size={14} color="warning" />}
              onPress={() => selectPlace(favorite)}
            />
          ))}
        </ScrollView>
      )}
    </GlassSurface>
  );
}

const styles = StyleSheet.create({
  panel: { marginHorizontal: spacing.ms, padding: spacing.sm },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.ms,
    borderRadius: radii.panel - spacing.sm,
  },
  placeholder: { flex: 1 },
  shortcuts: { marginTop: spacing.xs, marginBottom: -spacing.xs },
  shortcutRow: { gap: spacing.sm },
});
