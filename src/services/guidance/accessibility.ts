import type { PlatformAccess } from '@/models/guidance';

import { getAccessTable } from './guidanceData';

/** Covers both directions. A platform of unknown status counts as not accessible. */
export function getPlatformAccess(stationId: string, lineId: string): PlatformAccess {
  return getAccessTable()[lineId]?.[stationId] ?? 'not_accessible';
}
