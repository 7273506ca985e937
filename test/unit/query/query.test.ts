import { execSync } from 'node:child_process';

import { PROJECT_DIRECTORY } from '../../../scripts/common/paths';
import { answerLine } from '../../../scripts/query/answerLine';
import { getLineByName, getStationByName } from '../../support/network';

const from = getStationByName('Javel').id;
const to = getStationByName('Mirabeau').id;

const answerRequest = (request: unknown) => answerLine(JSON.stringify(request));

describe('a route request', () => {
  it('gives the options after the best route', async () => {
    expect(await answerRequest({ from, to })).toMatchObject({
      routes: [
        { reason: 'best', transfers: 1 },
        { reason: 'walk', transfers: 0 },
      ],
    });
  });

  it('starts with a walk from a coordinate', async () => {
    const answer = await answerRequest({ from: { lat: 48.8584, lon: 2.2945 }, to });
    expect(answer).toHaveProperty('routes.0.legs.0.type', 'walk');
  });

  it('names the restriction that leaves no route', async () => {
    const avoidedLineIds = [getLineByName('T14').id];
    const request = { from, to: getStationByName('Crécy-la-Chapelle').id, avoidedLineIds };
    expect(await answerRequest(request)).toEqual({
      routes: [],
      blockingRestrictions: { avoidedLineIds, isAccessibleOnly: false },
    });
  });
});

describe('a search request', () => {
  it.each([
    ['st lazare', { kind: 'station', id: 'IDFM:71370', name: 'Saint-Lazare' }],
    ['tour eiffel', { kind: 'poi', id: 'eiffel-tower' }],
    [
      '10 rue de rivoli',
      { kind: 'address', lat: expect.closeTo(48.8555, 3), lon: expect.closeTo(2.3604, 3) },
    ],
  ])('for "%s" gives the best match first', async (query, expectedResult) => {
    expect(await answerRequest({ query })).toHaveProperty(
      'results.0',
      expect.objectContaining(expectedResult),
    );
  });

  it('for an empty text gives no result', async () => {
    expect(await answerRequest({ query: '' })).toEqual({ results: [] });
  });
});

test.each([
  [null, 'expected object'],
  [[from, to], 'expected object'],
  [{}, 'expected either "query", or "from" and "to"'],
  [{ query: 'bastille', from, to }, 'expected either "query", or "from" and "to"'],
  [{ query: 12 }, 'query: Invalid input: expected string'],
  [{ from }, 'to: expected a station id'],
  [{ from: 'Bastille', to }, 'unknown station id "Bastille"'],
  [{ from: { lat: '48.85', lon: 2.35 }, to }, 'from: expected a station id'],
  [{ from: { lat: 91, lon: 2.35 }, to }, 'from.lat: Too big'],
  [{ from, to, avoidedLineIds: ['10'] }, 'unknown line id "10"'],
])('the request %j gives an error that names the cause', async (request, expectedMessage) => {
  expect(await answerRequest(request)).toEqual({ error: expect.stringContaining(expectedMessage) });
});

test('the command prints exactly one answer per line, whatever the line holds', () => {
  const lines = [
    ['\uFEFF{"query": "bastille"}\r', 'results'],
    ['', 'error'],
    ['{"query": ', 'error'],
    ['{"query": "gare\u2028du nord"}', 'results'],
    [`{"query": "${'a'.repeat(3_000_000)}"}`, 'error'],
    [JSON.stringify({ from, to }), 'routes'],
  ];
  const input = lines.map(([line]) => line).join('\n');
  const output = execSync('npm run -s query', { cwd: PROJECT_DIRECTORY, input, encoding: 'utf8' });

  const answerKeys = output
    .trimEnd()
    .split('\n')
    .map((line) => Object.keys(JSON.parse(line))[0]);
  expect(answerKeys).toEqual(lines.map(([, expectedKey]) => expectedKey));
});
