import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ListRenderItemInfo } from 'react-native';

import { IconTile } from '@/components/common/IconTile';
import { ListCell } from '@/components/common/ListCell';
import { PlaceRow } from '@/components/place/PlaceRow';
import { CATEGORY_ICONS } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useLanguage } from '@/hooks/useLanguage';
import type { SheetLayout } from '@/hooks/useMapLayout';
import { useMapStore } from '@/hooks/useStores';
import { formatWalkFromStation } from '@/i18n/describePlace';
import type { Place } from '@/models/place';
import type { PoiCategory } from '@/models/poi';
import { getPlaceKey } from '@/services/places/placeKey';
import { listPois, toPoiPlace } from '@/services/pois/pois';

import { MapSheet } from './MapSheet';
import { SheetHeader } from './SheetHeader';

interface CategorySheetProps {
  category: PoiCategory;
  layout: SheetLayout;
}

export function CategorySheet({ category, layout }: CategorySheetProps): ReactElement {
  const { t, i18n } = useTranslation('map');
  const { categoryColors } = useTheme();
  const language = useLanguage();
  const { selectPlace, clearOverlay } = useMapStore((state) => state);
  const places = useMemo(
    () =>
      listPois()
        .filter((poi) => poi.category === category)
        .map((poi) => toPoiPlace(poi, language)),
    [category, language],
  );

  return (
    <MapSheet layout={layout} testID="category-sheet" onClose={clearOverlay}>
      <SheetHeader
        title={t(`categories.${category}`)}
        subtitle={t('placeCount', { count: places.length })}
        leading={<IconTile icon={CATEGORY_ICONS[category]} colorHex={categoryColors[category]} />}
        onClose={clearOverlay}
      />
      <BottomSheetFlatList
        data={places}
        keyExtractor={getPlaceKey}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }: ListRenderItemInfo<Place>) => (
          <ListCell isFirst={index === 0} isLast={index === places.length - 1}>
            <PlaceRow
              place={item}
              subtitle={formatWalkFromStation(i18n, item)}
              onPress={() => selectPlace(item)}
            />
          </ListCell>
        )}
      />
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
});
