import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { maxFontScales, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { Entrance } from '@/models/guidance';

interface EntranceLabelProps {
  entrance: Pick<Entrance, 'number' | 'name'>;
  direction: 'exit' | 'entrance';
  note?: string;
}

/** The number on a plate in the blue of the station's signs, then the street. */
export function EntranceLabel({ entrance, direction, note }: EntranceLabelProps): ReactElement {
  const { t } = useTranslation('station');
  const { colors } = useTheme();
  const { number, name } = entrance;
  return (
    <View accessible style={styles.row}>
      <View style={[styles.plate, { backgroundColor: colors.exitSign }]}>
        <AppText
          variant="caption"
          weight="semibold"
          color="onSolid"
          maxFontSizeMultiplier={maxFontScales.overlay}
          style={styles.number}
        >
          {number === null ? t(`sign.${direction}`) : t(`numberedSign.${direction}`, { number })}
        </AppText>
      </View>
      <AppText variant="detail" style={styles.name}>
        {name}
        {note !== undefined && (
          <AppText variant="detail" color="textSecondary">{` (${note})`}</AppText>
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  plate: { borderRadius: 5, paddingHorizontal: 7, paddingVertical: 3 },
  number: { fontVariant: ['tabular-nums'] },
  name: { flexShrink: 1 },
});
