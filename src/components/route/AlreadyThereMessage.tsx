import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StateMessage } from '@/components/common/StateMessage';
import type { Route } from '@/models/route';
import { RouteTimeline } from './RouteTimeline';

interface AlreadyThereMessageProps {
  /** Has one walk, or no leg. */
  route: Route;
  onEdit: () => void;
}

export function AlreadyThereMessage({ route, onEdit }: AlreadyThereMessageProps): ReactElement {
  const { t } = useTranslation('route');
  const hasWalk = route.legs.length > 0;
  return (
    <>
      <StateMessage
        icon={hasWalk ? 'walk' : 'checkmark-circle'}
        title={t('alreadyThere.title')}
        message={t(hasWalk ? 'alreadyThere.walk' : 'alreadyThere.sameStation')}
        action={hasWalk ? undefined : { label: t('alreadyThere.edit'), onPress: onEdit }}
      />
      {hasWalk && <RouteTimeline route={route} guidance={[]} />}
    </>
  );
}
