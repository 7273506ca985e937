import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import type { IconName } from '@/components/common/Icon';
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
import { listPois, toPoiPlace } from '@/services/pois/pois';

const AIRPORT_POI_IDS = ['cdg-airport', 'orly-airport'];
const MAX_PLACE_COUNT = 8;

interface QuickDestinationsProps {
  onSelect: (destination: Place) => void;
}

export function QuickDestinations({ onSelect }: QuickDestinationsProps): ReactElement {
  const { t } = useTranslation('route');
  const language = useLanguage();
  const favorites = useFavoritesStore((state) => state.favorites);
  const airports = listPois().filter((poi) => AIRPORT_POI_IDS.includes(poi.id));
  const sights = listPois()
    .filter((poi) => poi.category !== 'transport')
    .slice(0, MAX_PLACE_COUNT);
  return (
    <View>
      {favorites.length > 0 && (
        <DestinationStrip
          title={t('planner.favorites')}
          places={favorites.slice(0, MAX_PLACE_COUNT)}
          onSelect={onSelect}
        />
      )}
      <DestinationStrip
        title={t('planner.airports')}
        icon="airplane"
        places={airports.map((poi) => toPoiPlace(poi, language))}
        onSelect={onSelect}
      />
      <DestinationStrip
        title={t('planner.topSights')}
        places={sights.map((poi) => toPoiPlace(poi, language))}
        onSelect={onSelect}
      />
    </View>
  );
}

interface DestinationStripProps extends QuickDestinationsProps {
  title: string;
  places: Place[];
  icon?: IconName;
}

function DestinationStrip({ title, places, icon, onSelect }: DestinationStripProps): ReactElement {
  const { i18n } = useTranslation();
  const { colors, categoryColors } = useTheme();
  return (
    <View>
      <SectionTitle title={title} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
      >
        {places.map((place) => {
          const { title: name, category } = describePlace(i18n, place);
          return (
            <Touchable
              key={getPlaceKey(place)}
              aria-label={name}
              onPress={() => onSelect(place)}
              style={[styles.tile, { backgroundColor: colors.surface }]}
            >
              <IconTile
                icon={icon ?? CATEGORY_ICONS[category]}
                colorHex={categoryColors[category]}
              />
              <AppText variant="detail" weight="medium" numberOfLines={2} style={styles.name}>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.md },
  stripContent: { gap: spacing.sm, paddingHorizontal: spacing.md },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.sm,
    paddingRight: 14,
    borderRadius: radii.card,
  },
  name: { maxWidth: 220 },
});
