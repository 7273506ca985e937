import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { LineBadge } from '@/components/common/LineBadge';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TARGET_SIZE, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { formatLineName } from '@/i18n/format';
import { getLine } from '@/services/transit/lines';

/** With more lines, the chevrons are omitted so that the tiles fit one row. */
const MAX_CHEVRON_COUNT = 4;

interface LineButtonsProps {
  lineIds: string[];
  onSelectLine: (lineId: string) => void;
}

/** A full row for a single line, and otherwise one tile per line. */
export function LineButtons({ lineIds, onSelectLine }: LineButtonsProps): ReactElement {
  const { t, i18n } = useTranslation('station');
  const { colors } = useTheme();

  if (lineIds.length === 1) {
    const lineName = formatLineName(i18n, getLine(lineIds[0]));
    return (
      <ListGroup>
        <ListRow
          aria-label={lineName}
          accessibilityHint={t('lines.hint')}
          title={lineName}
          subtitle={t('lines.allStations')}
          leading={<LineBadge lineId={lineIds[0]} size="large" />}
          accessory={<Icon name="chevron-forward" size={18} color="textSecondary" />}
          onPress={() => onSelectLine(lineIds[0])}
        />
      </ListGroup>
    );
  }
  return (
    <View style={styles.tiles}>
      {lineIds.map((lineId) => (
        <Touchable
          key={lineId}
          aria-label={formatLineName(i18n, getLine(lineId))}
          accessibilityHint={t('lines.hint')}
          onPress={() => onSelectLine(lineId)}
          style={[styles.tile, { backgroundColor: colors.surface }]}
        >
          <LineBadge lineId={lineId} size="large" />
          {lineIds.length <= MAX_CHEVRON_COUNT && (
            <Icon name="chevron-forward" size={14} color="textSecondary" />
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  tile: {
    minHeight: MIN_TARGET_SIZE + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    padding: spacing.sm,
    borderRadius: radii.card,
  },
});
