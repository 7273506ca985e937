import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EntranceLabel } from '@/components/station/EntranceLabel';
import { formatEntrance } from '@/i18n/describeGuidance';
import { formatDistance, formatDuration } from '@/i18n/format';
import type { Entrance } from '@/models/guidance';
import type { TransferLeg, WalkLeg } from '@/models/route';
import { isStreetTransfer } from '@/services/fares/tariff';
import { Hint } from './Hint';
import { TimelineStep } from './TimelineStep';

interface WalkStepProps {
  leg: WalkLeg | TransferLeg;
  title: string;
  sentence: string;
  /** The previous ride's exit and the next ride's entrance. */
  exit: Entrance | null;
  entrance: Entrance | null;
}

export function WalkStep({ leg, title, sentence, exit, entrance }: WalkStepProps): ReactElement {
  const { t, i18n } = useTranslation('route');

  function formatSummary(): string {
    if (leg.type === 'walk')
      return t('walk.summary', { distance: formatDistance(i18n, leg.distanceMeters) });
    const walk = formatDuration(i18n, leg.walkMinutes);
    if (leg.waitMinutes === 0) {
      return t(isStreetTransfer(leg) ? 'transfer.streetLink' : 'transfer.link', { walk });
    }
    return t('transfer.summary', { walk, wait: formatDuration(i18n, leg.waitMinutes) });
  }

  const spokenParts = [
    sentence,
    exit && formatEntrance(i18n, exit, 'exit'),
    entrance && formatEntrance(i18n, entrance, 'entrance'),
  ];
  return (
    <View accessible role="group" aria-label={spokenParts.filter(Boolean).join(', ')}>
      <TimelineStep rail="dotted" title={title} minutes={leg.minutes}>
        {exit && <EntranceLabel entrance={exit} direction="exit" />}
        <Hint icon={leg.type === 'walk' ? 'walk' : 'swap-horizontal'} text={formatSummary()} />
        {entrance && <EntranceLabel entrance={entrance} direction="entrance" />}
      </TimelineStep>
    </View>
  );
}
