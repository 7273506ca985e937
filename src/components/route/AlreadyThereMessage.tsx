import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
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
  const title = t('alreadyThere.title');
  if (route.legs.length === 0) {
    return (
      <StateMessage
        icon="checkmark-circle"
        title={title}
        message={t('alreadyThere.sameStation')}
        action={{ label: t('alreadyThere.edit'), onPress: onEdit }}
      />
    );
  }
  return (
    <>
      <Notice
        icon="checkmark-circle"
        tone="success"
        title={title}
        message={t('alreadyThere.walk')}
      />
      <RouteTimeline route={route} guidance={[]} />
    </>
  );
}
