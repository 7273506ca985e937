import type { RouteGuidance, ServiceWarning } from '@/models/guidance';
import type { RideLeg, Route } from '@/models/route';

export interface RouteWarning {
  ride: RideLeg;
  warning: ServiceWarning;
  /** True if no train makes `ride` when the rider reaches its platform. */
  isBlocking: boolean;
}

/** Returns the first blocking warning of `route` or, failing that, its first warning. */
export function findRouteWarning(route: Route, guidance: RouteGuidance): RouteWarning | undefined {
  const warnings = route.legs.flatMap((ride, legIndex) => {
    const warning = guidance[legIndex]?.serviceWarning;
    if (ride.type !== 'ride' || !warning) return [];
    const isBlocking = warning.kind !== 'near_last' && warning.kind !== 'no_direct_train';
    return { ride, warning, isBlocking };
  });
  return warnings.find(({ isBlocking }) => isBlocking) ?? warnings[0];
}
