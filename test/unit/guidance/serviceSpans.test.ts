import type { DayType } from '@/models/guidance';
import { formatServiceTime } from '@/services/guidance/formatServiceTime';
import { findServiceSpan, listDestinationSpans } from '@/services/guidance/serviceSpans';
import { listLines } from '@/services/transit/lines';
import { getStation } from '@/services/transit/stations';

import { getLineByName, getStationByName } from '../../support/network';

function createDeparture(shortName: string, stationName: string, dayType: DayType = 'weekday') {
  return {
    lineId: getLineByName(shortName).id,
    stationId: getStationByName(stationName).id,
    dayType,
  };
}

test.each([
  ['A', 'Marne-la-Vallée - Chessy', 'Auber', 'weekday', ['05:10', '00:20']],
  ['B', 'Gare du Nord', 'CDG Terminal 2', 'weekday', ['04:50', '22:45']],
  ['13', 'La Fourche', 'Liège', 'weekday', ['05:40', '00:50']],
  ['13', 'La Fourche', 'Liège', 'friday', ['05:40', '01:50']],
  ['13', 'La Fourche', 'Liège', 'sunday', ['05:40', '00:50']],
] as const)('line %s from %s to %s on a %s runs %j', (line, from, to, dayType, expectedTimes) => {
  const span = findServiceSpan(createDeparture(line, from, dayType), getStationByName(to).id);
  expect([span.firstMinute, span.lastMinute].map(formatServiceTime)).toEqual(expectedTimes);
});

test.each(listLines())(
  'every ride that the router offers on line $shortName has a weekday span',
  (line) => {
    const spans = line.patterns.flatMap(({ stationIds }) =>
      stationIds
        .slice(0, -1)
        .map((stationId) =>
          findServiceSpan({ stationId, lineId: line.id, dayType: 'weekday' }, stationIds.at(-1)),
        ),
    );
    expect(spans).not.toContain(null);
  },
);

test.each([
  ['both directions', '1', 'Bastille', ['La Défense', 'Château de Vincennes']],
  ['one direction at a terminus', '1', 'La Défense', ['Château de Vincennes']],
  [
    'each branch',
    '13',
    'Liège',
    ['Saint-Denis - Université', 'Les Courtilles', 'Châtillon - Montrouge'],
  ],
  ['one direction on a loop', '10', 'Mirabeau', ["Gare d'Austerlitz"]],
  ['the terminus of a loop', '7bis', 'Botzaris', ['Louis Blanc', 'Pré-Saint-Gervais']],
  [
    'a later train that ends short',
    'A',
    'Marne-la-Vallée - Chessy',
    ['Saint-Germain-en-Laye', 'Rueil-Malmaison'],
  ],
])('a station lists %s', (_, line, stationName, expectedNames) => {
  const spans = listDestinationSpans(createDeparture(line, stationName));
  expect(spans.map((span) => getStation(span.destinationId).name)).toEqual(expectedNames);
});
