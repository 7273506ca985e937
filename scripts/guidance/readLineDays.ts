import { DAY_TYPES, type DayType } from '@/models/guidance';

import type { FeedStop } from '../gtfs/readStops';
import { readTripsByDate, type FeedTrip } from '../gtfs/readTrips';
import { joinLoopTrips } from '../network/joinLoopTrips';
import type { LineDefinition } from '../network/readCorrections';
import type { GuidanceContent } from './readContent';

/** The trips of one line on the date that stands for `dayType`. */
export interface LineDay {
  lineId: string;
  dayType: DayType;
  trips: FeedTrip[];
}

/** Throws when a line has no trip on one of its dates. */
export async function readLineDays(
  feedPath: string,
  stopsById: Map<string, FeedStop>,
  lines: LineDefinition[],
  { dates, overrides }: GuidanceContent['serviceDays'],
): Promise<LineDay[]> {
  const tripsByDate = await readTripsByDate(feedPath, {
    lineIds: lines.map((line) => line.id),
    dates: [...Object.values(dates), ...overrides.map((override) => override.date)],
    stopsById,
  });
  return lines.flatMap(({ id: lineId, shortName, loopTerminusId }) =>
    DAY_TYPES.map((dayType) => {
      const date =
        overrides.find((entry) => entry.dayType === dayType && entry.lines.includes(lineId))
          ?.date ?? dates[dayType];
      const trips = tripsByDate.get(date)!.filter((trip) => trip.lineId === lineId);
      if (trips.length === 0) {
        throw new Error(
          `${feedPath}: line ${shortName} has no trip on ${date}; set its ${dayType} date in serviceDays.json`,
        );
      }
      return {
        lineId,
        dayType,
        trips: loopTerminusId ? joinLoopTrips(trips, loopTerminusId) : trips,
      };
    }),
  );
}
