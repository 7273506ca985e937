import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { describeLeg, getLegEndNames } from '@/i18n/describeRoute';
import type { RouteGuidance } from '@/models/guidance';
import type { Leg, Route } from '@/models/route';
import { RideStep } from './RideStep';
import { TimelineStep } from './TimelineStep';
import { WalkStep } from './WalkStep';

interface RouteTimelineProps {
  /** Has at least one leg. */
  route: Route;
  guidance: RouteGuidance;
}

export function RouteTimeline({ route, guidance }: RouteTimelineProps): ReactElement {
  const { i18n } = useTranslation();

  function renderLeg(leg: Leg, legIndex: number): ReactElement | null {
    const sentence = describeLeg(i18n, route, leg);
    if (leg.type === 'ride') {
      const rideGuidance = guidance[legIndex];
      return (
        rideGuidance && (
          <RideStep key={sentence} ride={leg} guidance={rideGuidance} sentence={sentence} />
        )
      );
    }
    // After an indoor link, the exit or entrance belongs to the linked station.
    const exit = guidance.slice(0, legIndex).filter(Boolean).pop()?.exit;
    const entrance = guidance.slice(legIndex).find(Boolean)?.entrance;
    return (
      <WalkStep
        key={sentence}
        leg={leg}
        title={getLegEndNames(i18n, route, leg).from}
        sentence={sentence}
        exit={exit?.stationId === leg.fromStationId ? exit : null}
        entrance={entrance?.stationId === leg.toStationId ? entrance : null}
      />
    );
  }

  const lastLeg = route.legs[route.legs.length - 1];
  return (
    <Card>
      {route.legs.map(renderLeg)}
      <TimelineStep rail="none" title={getLegEndNames(i18n, route, lastLeg).to} />
    </Card>
  );
}
