import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { BoardingPosition } from '@/models/guidance';

const CAR_POSITIONS: BoardingPosition[] = ['rear', 'middle', 'front'];

/** A train heading right, with the part to board highlighted. */
export function BoardingHint({ position }: { position: BoardingPosition }): ReactElement {
  const { t } = useTranslation('route');
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={styles.train}>
        {CAR_POSITIONS.map((carPosition) => (
          <View
            key={carPosition}
            style={[
              styles.car,
              carPosition === 'front' && styles.frontCar,
              { backgroundColor: carPosition === position ? colors.accent : colors.separator },
            ]}
          />
        ))}
      </View>
      <AppText variant="detail" color="textSecondary">
        {t(`ride.board.${position}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  train: { flexDirection: 'row', gap: 2 },
  car: { width: 20, height: 11, borderRadius: 3 },
  frontCar: { borderTopRightRadius: 9 },
});
