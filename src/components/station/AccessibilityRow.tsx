import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { LineBadgeRow } from '@/components/common/LineBadgeRow';
import { spacing } from '@/constants/theme';
import { PLATFORM_ACCESS_LEVELS } from '@/models/guidance';
import type { Station } from '@/models/transit';
import { getPlatformAccess } from '@/services/guidance/accessibility';
import { groupItems } from '@/utils/groupItems';
import { DisclosureRow } from './DisclosureRow';

export function AccessibilityRow({ station }: { station: Station }): ReactElement {
  const { t } = useTranslation('station');
  const lineIdsByAccess = groupItems(station.lineIds, (id) => getPlatformAccess(station.id, id));
  const levels = PLATFORM_ACCESS_LEVELS.filter((access) => lineIdsByAccess.has(access));
  const summary = levels.length === 1 ? t(`access.${levels[0]}`) : t('accessibility.varies');
  return (
    <DisclosureRow icon="accessibility" title={t('accessibility.title')} summary={summary}>
      {levels.map((access) => (
        <View key={access} accessible style={styles.level}>
          <View style={styles.heading}>
            <LineBadgeRow lineIds={lineIdsByAccess.get(access)!} size="small" />
            <AppText variant="detail" weight="semibold">
              {t(`access.${access}`)}
            </AppText>
          </View>
          <AppText variant="detail" color="textSecondary">
            {t(`accessibility.${access}`)}
          </AppText>
        </View>
      ))}
    </DisclosureRow>
  );
}

const styles = StyleSheet.create({
  level: { gap: spacing.xs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
