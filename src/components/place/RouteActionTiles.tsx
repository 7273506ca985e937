import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { RouteEndpoint } from '@/stores/routeStore';

const TILES = [
  {
    endpoint: 'destination',
    labelKey: 'place.routeTo',
    icon: 'flag',
    fill: 'accentFill',
    color: 'onSolid',
  },
  {
    endpoint: 'origin',
    labelKey: 'place.routeFrom',
    icon: 'navigate',
    fill: 'accentTint',
    color: 'accentText',
  },
] as const;

export function RouteActionTiles({
  onPress,
}: {
  onPress: (endpoint: RouteEndpoint) => void;
}): ReactElement {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {TILES.map(({ endpoint, labelKey, icon, fill, color }) => (
        <Touchable
          key={endpoint}
          aria-label={t(labelKey)}
          onPress={() => onPress(endpoint)}
          style={[styles.tile, { backgroundColor: colors[fill] }]}
        >
          <Icon name={icon} color={color} />
          <AppText variant="detail" weight="semibold" color={color} style={styles.label}>
            {t(labelKey)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.sm,
    borderRadius: radii.card,
  },
  label: { textAlign: 'center' },
});
