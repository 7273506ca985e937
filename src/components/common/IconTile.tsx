import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { Icon, type IconName } from './Icon';

const TINT_ALPHA_HEX = '24';

interface IconTileProps {
  icon: IconName;
  /** `#RRGGBB`. Defaults to the station blue. */
  colorHex?: string;
}

export function IconTile({ icon, colorHex }: IconTileProps): ReactElement {
  const { categoryColors } = useTheme();
  const iconColor = colorHex ?? categoryColors.station;
  return (
    <View style={[styles.tile, { backgroundColor: iconColor + TINT_ALPHA_HEX }]}>
      <Icon name={icon} colorValue={iconColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
