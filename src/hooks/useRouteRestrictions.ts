import { useMemo } from 'react';
import type { RouteRestrictions } from '@/models/route';
import { findLine } from '@/services/transit/lines';
import { useRouteStore, useSettingsStore } from './useStores';

interface RouteRestrictionControls {
  restrictions: RouteRestrictions;
  avoidLine: (lineId: string) => void;
  allowLine: (lineId: string) => void;
  setAccessibleOnly: (isAccessibleOnly: boolean) => void;
}

/** Restrictions are settings: they apply to every route until the user removes them. */
export function useRouteRestrictions(): RouteRestrictionControls {
  const storedLineIds = useSettingsStore((state) => state.avoidedLineIds);
  const isAccessibleOnly = useSettingsStore((state) => state.isAccessibleOnly);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const selectOption = useRouteStore((state) => state.selectOption);
  const restrictions = useMemo(
    // A stored line may have left the bundled data.
    () => ({ isAccessibleOnly, avoidedLineIds: storedLineIds.filter(findLine) }),
    [isAccessibleOnly, storedLineIds],
  );

  async function updateRestrictions(changes: Partial<RouteRestrictions>): Promise<void> {
    if (await updateSettings(changes)) await selectOption(0);
  }

  return {
    restrictions,
    avoidLine: (lineId) =>
      updateRestrictions({ avoidedLineIds: [...new Set([...storedLineIds, lineId])] }),
    allowLine: (lineId) =>
      updateRestrictions({ avoidedLineIds: storedLineIds.filter((id) => id !== lineId) }),
    setAccessibleOnly: (value) => updateRestrictions({ isAccessibleOnly: value }),
  };
}
