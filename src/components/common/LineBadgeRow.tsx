import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { LineBadge, type LineBadgeSize } from './LineBadge';

interface LineBadgeRowProps {
  lineIds: string[];
  size?: LineBadgeSize;
}

export function LineBadgeRow({ lineIds, size }: LineBadgeRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {lineIds.map((lineId) => (
        <LineBadge key={lineId} lineId={lineId} size={size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: spacing.xs },
});
