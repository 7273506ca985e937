import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { LineBadge } from '@/components/common/LineBadge';
import { Touchable } from '@/components/common/Touchable';
import { useSettingsStore } from '@/hooks/useStores';
import { listRideNotes } from '@/i18n/describeGuidance';
import { formatDirection, formatStopCount } from '@/i18n/describeRoute';
import { formatDuration, joinDetails } from '@/i18n/format';
import type { RideGuidance } from '@/models/guidance';
import type { RideLeg } from '@/models/route';
import { getLine } from '@/services/transit/lines';
import { getStation } from '@/services/transit/stations';
import { BoardingHint } from './BoardingHint';
import { Hint } from './Hint';
import { RideDetails } from './RideDetails';
import { TimelineStep } from './TimelineStep';

const NOTE_STYLES = {
  loop: { icon: 'sync', color: 'textSecondary' },
  calls: { icon: 'alert-circle', color: 'warningText' },
  time: { icon: 'time', color: 'warningText' },
  access: { icon: 'accessibility', color: 'text' },
} as const;

interface RideStepProps {
  ride: RideLeg;
  guidance: RideGuidance;
  sentence: string;
}

export function RideStep({ ride, guidance, sentence }: RideStepProps): ReactElement {
  const { t, i18n } = useTranslation('route');
  const isAccessibleOnly = useSettingsStore((state) => state.isAccessibleOnly);
  const [isExpanded, setIsExpanded] = useState(false);
  const { boardingPosition } = guidance;
  const notes = listRideNotes(i18n, ride, guidance, isAccessibleOnly);
  const frequency = t('ride.frequency', {
    duration: formatDuration(i18n, Math.round(ride.headwayMinutes)),
  });
  const spokenParts = [
    sentence,
    frequency,
    boardingPosition && t(`ride.board.${boardingPosition}`),
    ...notes.map((note) => note.text),
  ];
  return (
    <View>
      <Touchable
        aria-label={spokenParts.filter(Boolean).join(', ')}
        aria-expanded={isExpanded}
        accessibilityHint={t('ride.expandHint')}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <TimelineStep
          rail={getLine(ride.lineId)}
          title={getStation(ride.fromStationId).name}
          minutes={ride.minutes}
        >
          <View style={styles.directionRow}>
            <LineBadge lineId={ride.lineId} />
            <AppText variant="detail" style={styles.direction}>
              {t('ride.towards')}{' '}
              <AppText variant="detail" weight="semibold">
                {formatDirection(i18n, ride)}
              </AppText>
            </AppText>
          </View>
          {notes.map(({ kind, text }) => (
            <Hint key={text} text={text} {...NOTE_STYLES[kind]} />
          ))}
          {boardingPosition && <BoardingHint position={boardingPosition} />}
          <AppText variant="detail" color="textSecondary">
            {joinDetails([formatStopCount(i18n, ride), frequency])}{' '}
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={13} color="accentText" />
          </AppText>
        </TimelineStep>
      </Touchable>
      {isExpanded && <RideDetails ride={ride} serviceSpan={guidance.serviceSpan} />}
    </View>
  );
}

const styles = StyleSheet.create({
  directionRow: { flexDirection: 'row', gap: 6 },
  direction: { flex: 1, paddingTop: 2 },
});
