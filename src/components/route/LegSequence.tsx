import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { LineBadge } from '@/components/common/LineBadge';
import { maxFontScales, spacing } from '@/constants/theme';
import { formatDuration } from '@/i18n/format';
import type { Leg } from '@/models/route';

/** A route's walks and line badges, in order. */
export function LegSequence({ legs }: { legs: Leg[] }): ReactElement {
  const { i18n } = useTranslation();
  return (
    <View style={styles.sequence}>
      {legs
        .filter((leg) => leg.type !== 'transfer')
        .map((leg, legIndex) => (
          <Fragment key={legIndex}>
            {legIndex > 0 && <Icon name="chevron-forward" size={12} color="textSecondary" />}
            {leg.type === 'ride' ? (
              <LineBadge lineId={leg.lineId} />
            ) : (
              <View style={styles.walk}>
                <Icon name="walk" size={16} />
                <AppText variant="detail" maxFontSizeMultiplier={maxFontScales.overlay}>
                  {formatDuration(i18n, leg.minutes)}
                </AppText>
              </View>
            )}
          </Fragment>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sequence: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
  },
  walk: { flexDirection: 'row', alignItems: 'center' },
});
