import { editFeedTable, FEED_TABLES } from '../../support/gtfsFeed';
import { setUpNetworkBuild } from '../../support/networkBuild';

const ONE_WAY_TRAM_TABLES = editFeedTable('trips.txt', 'thursday,south', 'cancelled,south');

const { runBuild, readOutput } = setUpNetworkBuild();

describe('a valid feed', () => {
  beforeEach(() => runBuild());

  it.each([
    ['keeps a platform name as an alias', { id: 'A', name: "Gare d'Alpha", aliases: ['Alpha'] }],
    [
      'applies a corrected name',
      { id: 'C', name: 'Charlie - Centre', aliases: ['Charlie', 'Charlie Nord'] },
    ],
    ['is moved onto the rails', { id: 'B', lat: 48.85, lon: 2.31 }],
    ['is central in an arrondissement', { id: 'A', locality: 'Paris 1er', isCityCenter: true }],
    ['is not central in a town', { id: 'D', locality: 'Les Lilas', isCityCenter: false }],
    ['applies a corrected locality', { id: 'E', locality: 'Vernon' }],
    [
      'lists its lines in display order',
      { id: 'C', lineIds: ['M', 'T'], modes: ['metro', 'tram'] },
    ],
    ['counts the departures of the service day', { id: 'A', dailyDepartureCount: 3 }],
    ['is no access station on a line that has none', { id: 'E', isAccessStation: false }],
    ['has its diagram position', { id: 'A', diagramX: 12, diagramY: 34 }],
  ])('gives a station that %s', (_, expectedFields) => {
    expect(readOutput('stations.json')).toContainEqual(expect.objectContaining(expectedFields));
  });

  it('gives a pattern per daytime trip, with calendar exceptions and stop_sequence applied', () => {
    const [{ patterns }] = readOutput('lines.json');
    expect(patterns.map(({ stationIds }) => stationIds.join(''))).toEqual(['ABCD', 'DCBA', 'AD']);
  });

  it('gives patterns with their dwell times', () => {
    expect(readOutput('lines.json')[0].patterns[0]).toMatchObject({
      arrivalSeconds: [0, 120, 300, 420],
      departureSeconds: [0, 180, 300, 420],
    });
  });

  it('merges two consecutive calls at one station', () => {
    expect(readOutput('lines.json')[1].patterns[0].stationIds).toEqual(['C', 'E']);
  });

  it('gives one branch for a line and its express', () => {
    expect(readOutput('lines.json')[0].stationSequence).toEqual([['A', 'B', 'C', 'D']]);
  });

  it.each([
    ['the daytime minutes only', { fromStationId: 'A', toStationId: 'B', minutes: 2 }],
    ['the stations passed', { fromStationId: 'A', toStationId: 'D', passedStationIds: ['B', 'C'] }],
  ])('gives an edge with %s', (_, expectedFields) => {
    expect(readOutput('edges.json')).toContainEqual(expect.objectContaining(expectedFields));
  });

  it.each([
    ['its published time', { stationId: 'C', fromLineId: 'M', toLineId: 'T', minutes: 2.5 }],
    ['4 minutes by default', { stationId: 'C', fromLineId: 'T', toLineId: 'M', minutes: 4 }],
    ['a line to itself', { stationId: 'B', fromLineId: 'M', toLineId: 'M', minutes: 4 }],
    ['a link to another station', { stationId: 'D', toStationId: 'E', minutes: 10 }],
  ])('gives a transfer with %s', (_, expectedFields) => {
    expect(readOutput('transfers.json')).toContainEqual(expect.objectContaining(expectedFields));
  });

  it('gives tracks between adjacent stations only', () => {
    const pairs = readOutput('tracks.json').map((track) => track.fromStationId + track.toStationId);
    expect(pairs).toEqual(['AB', 'BC', 'CD', 'CE']);
  });

  it("removes a shape's detour from its track", () => {
    expect(readOutput('tracks.json')[2].coordinates).toEqual([
      { lat: 48.85, lon: 2.32 },
      { lat: 48.85, lon: 2.33 },
    ]);
  });

  it('gives the same lines with a byte order mark, CRLF and trailing blank rows', async () => {
    const expectedLines = readOutput('lines.json');
    const entries = Object.entries(FEED_TABLES).map(([fileName, text]) => [
      fileName,
      `\uFEFF${text}\n`.replaceAll('\n', '\r\n'),
    ]);
    await runBuild({ tables: Object.fromEntries(entries) });
    expect(readOutput('lines.json')).toEqual(expectedLines);
  });

  it('keeps its output when the next build fails validation', async () => {
    const expectedStations = readOutput('stations.json');
    await expect(runBuild({ tables: ONE_WAY_TRAM_TABLES })).rejects.toThrow();
    expect(readOutput('stations.json')).toEqual(expectedStations);
  });
});

describe('an invalid input is rejected', () => {
  it.each([
    ['stop_times.txt', '10:02:00', '10h02', 'row 3: arrival_time "10h02": expected HH:MM:SS'],
    ['stop_times.txt', 'B1', 'B9', 'row 3: stop_id "B9" or its parent_station is not in stops.txt'],
    ['stop_times.txt', '10:03:00', '10:01:00', 'row 3: departure_time precedes arrival_time'],
    ['stop_times.txt', '10:02:00', '09:02:00', 'row 3: times of stop_sequence 0 and 1 are out'],
    ['stop_times.txt', 'B1,1', 'B1,0', 'row 3: duplicate stop_sequence 0'],
    ['stops.txt', '48.8503', '', 'row 3: stop_lat "": expected a decimal number'],
    [
      'stops.txt',
      '48.8503',
      '48,8503',
      'Invalid Record Length: columns length is 6, got 7 on line 3',
    ],
    ['stops.txt', 'B,Bravo', 'A,Bravo', 'row 3: duplicate stop_id "A"'],
    ['stops.txt', 'stop_name', 'name', 'header lacks stop_name'],
    ['routes.txt', 'ffbe00', 'yellow', 'row 2: route_color "yellow": expected RRGGBB'],
    ['transfers.txt', '150', '-150', 'row 2: min_transfer_time "-150": expected an integer'],
  ])('in %s when "%s" becomes "%s"', async (fileName, oldText, newText, expectedMessage) => {
    const tables = editFeedTable(fileName, oldText, newText);
    await expect(runBuild({ tables })).rejects.toThrow(`${fileName}: ${expectedMessage}`);
  });

  it('when a table is missing', async () => {
    const { 'trips.txt': _, ...tables } = FEED_TABLES;
    await expect(runBuild({ tables })).rejects.toThrow('trips.txt is missing');
  });

  it('when the date is outside the calendar', async () => {
    await expect(runBuild({ serviceDate: '2027-06-10' })).rejects.toThrow(
      'trips.txt has no trip on 2027-06-10 for route_id "M" (line 1)',
    );
  });

  it('when no train leaves a station', async () => {
    await expect(runBuild({ tables: ONE_WAY_TRAM_TABLES })).rejects.toThrow(
      'stations disconnected on 2026-12-10: Echo',
    );
  });

  it.each([
    ['lines.json', [{ id: 'Z', shortName: '9', mode: 'metro' }], 'routes.txt lacks route_id "Z"'],
    ['stationNames.json', [{ id: 'Z', name: 'Zulu' }], 'id "Z" is not a station'],
    ['stationNames.json', [{ id: 'A', name: 'Alpha\u0000' }], 'no control character'],
    ['stationNames.json', [{ id: 'A', nam: 'Alpha' }], 'Unrecognized key: "nam"'],
    ['stationLocalities.json', [], 'station "E" at 48.86, 2.32 is outside every boundary'],
  ])('when %s is %j', async (fileName, rows, expectedMessage) => {
    const jsonFiles = { [`content/network/${fileName}`]: rows };
    await expect(runBuild({ jsonFiles })).rejects.toThrow(expectedMessage);
  });
});
