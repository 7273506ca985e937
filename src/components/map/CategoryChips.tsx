import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { GlassSurface } from '@/components/common/GlassSurface';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { CATEGORY_ICONS } from '@/constants/icons';
import { MIN_TARGET_SIZE, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useMapStore } from '@/hooks/useStores';
import { POI_CATEGORIES } from '@/models/poi';

export function CategoryChips(): ReactElement {
  const { t } = useTranslation('map');
  const { categoryColors } = useTheme();
  const showOverlay = useMapStore((state) => state.showOverlay);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {POI_CATEGORIES.map((category) => (
        <GlassSurface key={category} radius={radii.pill}>
          <Touchable
            aria-label={t(`categories.${category}`)}
            onPress={() => showOverlay({ type: 'category', category })}
            style={styles.chip}
          >
            <Icon name={CATEGORY_ICONS[category]} size={16} colorValue={categoryColors[category]} />
            <AppText variant="detail" weight="medium">
              {t(`categories.${category}`)}
            </AppText>
          </Touchable>
        </GlassSurface>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The row's top padding only keeps the shadows from being clipped.
  scroller: { marginTop: -spacing.sm },
  row: {
    gap: spacing.sm,
    paddingHorizontal: spacing.ms,
    paddingTop: spacing.sm,
    paddingBottom: 10,
  },
  // The target overhangs the 36 pt pill.
  chip: {
    minHeight: MIN_TARGET_SIZE,
    marginVertical: -spacing.xs,
    paddingHorizontal: spacing.ms,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
