import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { SectionTitle } from '@/components/common/SectionTitle';
import { Touchable } from '@/components/common/Touchable';
import { CATEGORY_ICONS } from '@/constants/icons';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useLanguage } from '@/hooks/useLanguage';
import { useFavoritesStore } from '@/hooks/useStores';
import { describePlace } from '@/i18n/describePlace';
import type { Place } from '@/models/place';
import { getPlaceKey } from '@/services/places/placeKey';
import { listPois, listSights, toPoiPlace } from '@/services/pois/pois';

/** The two airports rank above their terminals. */
const AIRPORT_COUNT = 2;
const MAX_PLACE_COUNT = 6;
const MIN_TILE_WIDTH = 150;

interface QuickDestinationsProps {
  onSelect: (destination: Place) => void;
}

export function QuickDestinations({ onSelect }: QuickDestinationsProps): ReactElement {
  const { t } = useTranslation('route');
  const language = useLanguage();
  const favorites = useFavoritesStore((state) => state.favorites);
  const airports = listPois()
    .filter((poi) => poi.category === 'airport')
    .slice(0, AIRPORT_COUNT);
  const sights = listSights().slice(0, MAX_PLACE_COUNT);
  return (
    <View>
      {favorites.length > 0 && (
        <DestinationGrid
          title={t('planner.favorites')}
          places={favorites.slice(0, MAX_PLACE_COUNT)}
          onSelect={onSelect}
        />
      )}
      <DestinationGrid
        title={t('planner.airports')}

        places={airports.map((poi) => toPoiPlace(poi, language))}
        onSelect={onSelect}
      />
      <DestinationGrid
        title={t('planner.topSights')}
        places={sights.map((poi) => toPoiPlace(poi, language))}
        onSelect={onSelect}
      />
    </View>
  );
}

interface DestinationGridProps extends QuickDestinationsProps {
  title: string;
  places: Place[];
}

function DestinationGrid({ title, places, onSelect }: DestinationGridProps): ReactElement {
  const { i18n } = useTranslation();
  const { colors, categoryColors } = useTheme();
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <View>
      <SectionTitle title={title} />
      <View style={styles.grid}>
        {places.map((place) => {
          const { title: name, category } = describePlace(i18n, place);
          return (
            <Touchable
              key={getPlaceKey(place)}
              aria-label={name}
              onPress={() => onSelect(place)}
              style={[styles.tile, { backgroundColor: colors.surface, flexBasis }]}
            >
              <IconTile icon={CATEGORY_ICONS[category]} colorHex={categoryColors[category]} />
              <AppText variant="detail" weight="medium" numberOfLines={3} style={styles.name}>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.sm,
    borderRadius: radii.card,
  },
  name: { flex: 1 },
});
