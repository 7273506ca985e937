import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/common/IconTile';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { formatPrice } from '@/i18n/describeGuidance';
import { formatLineName } from '@/i18n/format';
import type { RouteFare } from '@/models/guidance';
import { getLine } from '@/services/transit/lines';
import { getStation } from '@/services/transit/stations';

/** Renders nothing when the route's summary card already says everything about the fare. */
export function TicketGroup({ fare }: { fare: RouteFare }): ReactElement | null {
  const { t, i18n } = useTranslation('route');
  const notes = [
    ...fare.unpricedLineIds.map((lineId) =>
      t('fare.unpricedNote', { line: formatLineName(i18n, getLine(lineId)) }),
    ),
    ...fare.streetTransfers.map((leg) =>
      t('fare.streetTransferNote', {
        from: getStation(leg.fromStationId).name,
        to: getStation(leg.toStationId).name,
      }),
    ),
    ...(fare.tickets.some((ticket) => ticket.kind === 'sncf') ? [t('fare.sncfNote')] : []),
  ];
  if (fare.tickets.length <= 1 && notes.length === 0) return null;
  return (
    <ListGroup title={t('fare.title')} footer={notes.length > 0 ? notes.join('\n') : undefined}>
      {fare.tickets.map(({ kind, priceCents }, ticketIndex) => (
        <ListRow
          key={ticketIndex}
          leading={<IconTile icon="ticket" />}
          title={t(`fare.tickets.${kind}`)}
          subtitle={
            priceCents === null ? undefined : formatPrice(i18n, priceCents, fare.tariffYear)
          }
        />
      ))}
    </ListGroup>
  );
}
