import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getSignKey, type StationExit } from '@/services/guidance/entrances';
import { DisclosureRow } from './DisclosureRow';
import { EntranceLabel } from './EntranceLabel';

export function ExitsRow({ exits }: { exits: StationExit[] }): ReactElement {
  const { t } = useTranslation('station');
  const exitCount = exits.filter((exit) => exit.passage !== 'entrance_only').length;
  return (
    <DisclosureRow
      icon="exit"
      title={t('exits.title')}
      summary={t('exits.count', { count: exitCount })}
    >
      {exits.map((exit) => (
        <EntranceLabel
          key={getSignKey(exit)}
          entrance={exit}
          direction={exit.passage === 'entrance_only' ? 'entrance' : 'exit'}
          note={exit.passage === 'two_way' ? undefined : t(`exits.${exit.passage}`)}
        />
      ))}
    </DisclosureRow>
  );
}
