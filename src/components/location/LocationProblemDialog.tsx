import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/common/Dialog';
import { useServices } from '@/contexts/AppContext';
import type { LocationRequest } from '@/hooks/useLocationRequest';
import { useToastStore } from '@/hooks/useStores';
import { formatDistance } from '@/i18n/format';

/** Renders nothing unless `request` has a problem. */
export function LocationProblemDialog({
  request,
}: {
  request: LocationRequest;
}): ReactElement | null {
  const { t, i18n } = useTranslation(['location', 'common']);
  const { locationSource } = useServices();
  const showToast = useToastStore((state) => state.showToast);
  const { problem, requestLocation, cancelRequest, acceptFix } = request;
  if (!problem) return null;

  const dialogProps = {
    title: t(`${problem.status}.title`),
    dismissLabel: t('notNow'),
    onDismiss: cancelRequest,
  };
  if (problem.status === 'outside_paris') {
    const { station, distanceMeters } = problem.fix.nearest;
    const distance = formatDistance(i18n, distanceMeters);
    return (
      <Dialog
        {...dialogProps}
        message={t('outside_paris.message', { station: station.name, distance })}
        action={{ label: t('outside_paris.accept'), onPress: () => acceptFix(problem.fix) }}
      />
    );
  }

  function reportSettingsFailure(): void {
    // The dialog would cover the toast.
    cancelRequest();
    showToast({ message: t('settingsFailed'), tone: 'error' });
  }

  const actions = {
    denied: {
      label: t('openSettings'),
      onPress: () => locationSource.openAppSettings().catch(reportSettingsFailure),
    },
    services_off: {
      label: t('openSettings'),
      onPress: () => locationSource.openServicesSettings().catch(reportSettingsFailure),
    },
    unavailable: { label: t('common:actions.retry'), onPress: requestLocation },
  };
  return (
    <Dialog
      {...dialogProps}
      message={t(`${problem.status}.message`)}
      action={actions[problem.status]}
    />
  );
}
