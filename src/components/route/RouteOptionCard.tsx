import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { formatFareSummary } from '@/i18n/describeGuidance';
import { formatDistance, formatDuration, formatLineName } from '@/i18n/format';
import type { RouteOption } from '@/models/route';
import { computeRouteFare } from '@/services/fares/computeRouteFare';
import type { RouteWarning } from '@/services/guidance/routeWarning';
import { getLine } from '@/services/transit/lines';
import { Hint } from './Hint';
import { LegSequence } from './LegSequence';

const MIN_NOTABLE_SAVING_MINUTES = 3;

export function hasNotableSaving(option: RouteOption): boolean {
  return option.savedMinutes >= MIN_NOTABLE_SAVING_MINUTES;
}

interface RouteOptionCardProps {
  option: RouteOption;
  reasonText: string;
  routeWarning: RouteWarning | undefined;
  isSelected: boolean;
  onSelect: () => void;
}

export function RouteOptionCard({
  option,
  reasonText,
  routeWarning,
  isSelected,
  onSelect,
}: RouteOptionCardProps): ReactElement {
  const { t, i18n } = useTranslation('route');
  const { colors } = useTheme();
  const fare = computeRouteFare(option);
  const durationText = formatDuration(i18n, option.totalMinutes);
  const [firstLeg] = option.legs;
  const detailText =
    option.legs.length === 1 && firstLeg.type === 'walk'
      ? t('walk.distance', { distance: formatDistance(i18n, firstLeg.distanceMeters) })
      : t('transfers', { count: option.transfers });
  // The notice above the cards already gives the selected option's warning.
  const warningText =
    !isSelected && routeWarning?.isBlocking && t(`service.titles.${routeWarning.warning.kind}`);
  const savingText =
    hasNotableSaving(option) &&
    !routeWarning?.isBlocking &&
    t('saving', { duration: formatDuration(i18n, option.savedMinutes) });
  const fareText = isSelected && fare.tickets.length > 0 && formatFareSummary(i18n, fare);
  const lineNames = option.legs.map(
    ({ lineId }) => lineId && formatLineName(i18n, getLine(lineId)),
  );
  const borderColor = isSelected ? colors.accent : colors.surface;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[
        reasonText,
        durationText,
        detailText,
        ...lineNames,
        warningText,
        savingText,
        fareText,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={onSelect}
      style={[styles.card, { backgroundColor: colors.surface, borderColor }]}
    >
      <View style={styles.row}>
        <AppText variant={isSelected ? 'title' : 'heading'}>{durationText}</AppText>
        <AppText variant="detail" weight="semibold" color={isSelected ? 'accentText' : 'text'}>
          {reasonText}
        </AppText>
      </View>
      <View style={styles.row}>
        <LegSequence legs={option.legs} />
        <AppText variant="detail" color="textSecondary">
          {detailText}
        </AppText>
      </View>
      {warningText && <Hint icon="time" color="dangerText" text={warningText} />}
      {savingText && (
        <View style={[styles.saving, { backgroundColor: colors.successTint }]}>
          <Hint icon="flash" color="successText" text={savingText} />
        </View>
      )}
      {fareText && <Hint icon="ticket-outline" text={fareText} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 6,
    paddingTop: spacing.sm,
    paddingBottom: 10,
    paddingHorizontal: 14,
    borderWidth: 2,
    borderRadius: radii.card,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  saving: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingVertical: 3,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
});
