import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { StateMessage } from '@/components/common/StateMessage';
import { useRouteRestrictions } from '@/hooks/useRouteRestrictions';
import { formatLineName } from '@/i18n/format';
import type { RouteRestrictions } from '@/models/route';
import { getLine } from '@/services/transit/lines';

/** Names each restriction that leaves no route, with the button that removes it. */
export function BlockedRouteMessage({
  avoidedLineIds,
  isAccessibleOnly,
}: RouteRestrictions): ReactElement {
  const { t, i18n } = useTranslation('route');
  const { allowLine, setAccessibleOnly } = useRouteRestrictions();
  const causes: { message: string; label: string; onPress: () => void }[] = avoidedLineIds.map(
    (lineId) => {
      const line = formatLineName(i18n, getLine(lineId));
      return {
        message: t('restrictions.blockedByLine', { line }),
        label: t('restrictions.allowLine', { line }),
        onPress: () => allowLine(lineId),
      };
    },
  );
  if (isAccessibleOnly) {
    causes.push({
      message: t('restrictions.blockedByAccess'),
      label: t('restrictions.allowAllStations'),
      onPress: () => setAccessibleOnly(false),
    });
  }
  return (
    <>
      <StateMessage
        icon="trail-sign"
        title={t('restrictions.blockedTitle')}
        message={causes.map((cause) => cause.message).join(' ')}
      />
      {causes.map(({ label, onPress }) => (
        <Button key={label} label={label} onPress={onPress} />
      ))}
    </>
  );
}
