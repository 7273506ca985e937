import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { Icon } from '@/components/common/Icon';
import { LineBadge } from '@/components/common/LineBadge';
import { spacing } from '@/constants/theme';
import { useRouteRestrictions } from '@/hooks/useRouteRestrictions';
import { formatLineName } from '@/i18n/format';
import { getLine } from '@/services/transit/lines';

interface RestrictionChipsProps {
  avoidedLineIds: string[];
  isAccessibleOnly?: boolean;
}

/** A tap on a chip removes its restriction. */
export function RestrictionChips({
  avoidedLineIds,
  isAccessibleOnly,
}: RestrictionChipsProps): ReactElement | null {
  const { t, i18n } = useTranslation('route');
  const { allowLine, setAccessibleOnly } = useRouteRestrictions();
  if (avoidedLineIds.length === 0 && !isAccessibleOnly) return null;
  return (
    <View style={styles.row}>
      {avoidedLineIds.map((lineId) => (
        <Chip
          key={lineId}
          label={t('restrictions.avoiding')}
          aria-label={t('restrictions.allowLine', { line: formatLineName(i18n, getLine(lineId)) })}
          leading={<LineBadge lineId={lineId} size="small" />}
          trailingIcon="close"
          onPress={() => allowLine(lineId)}
        />
      ))}
      {isAccessibleOnly && (
        <Chip
          label={t('planner.accessibleOnly')}
          accessibilityHint={t('restrictions.allowAllStations')}
          leading={<Icon name="accessibility" size={16} />}
          trailingIcon="close"
          onPress={() => setAccessibleOnly(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
