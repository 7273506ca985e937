import { once } from 'node:events';
import { createServer, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { AddressSearch } from '@/services/geocoding/AddressSearch';
import { createBanAddressSearch } from '@/services/geocoding/createBanAddressSearch';
import { requestAddresses } from '@/services/geocoding/requestAddresses';

const LEPIC = { label: '15 Rue Lepic 75018 Paris', lat: 48.8849, lon: 2.3337 };
const MONTPELLIER = { label: 'Avenue Lepic 34070 Montpellier', lat: 43.6, lon: 3.86 };

function buildFeature({ label, lat, lon }: typeof LEPIC, depcode: string) {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lon, lat] },
    properties: { label, depcode, x: 651137.5, y: 6865193.2 },
  };
}

function buildBody(features: unknown[]) {
  return JSON.stringify({ type: 'FeatureCollection', features });
}

let server: Server;
let client: AddressSearch;
let requestParameters: Record<string, string>[];
let sendResponse: (response: ServerResponse) => void;

function setResponse(status: number, body: string) {
  sendResponse = (response) => response.writeHead(status).end(body);
}

async function stopServer() {
  server.closeAllConnections();
  await new Promise((resolve) => server.close(resolve));
}

beforeEach(async () => {
  requestParameters = [];
  setResponse(200, buildBody([]));
  server = createServer((request, response) => {
    const { searchParams } = new URL(request.url ?? '', 'http://127.0.0.1');
    requestParameters.push(Object.fromEntries(searchParams));
    sendResponse(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  client = createBanAddressSearch(`http://127.0.0.1:${(server.address() as AddressInfo).port}/`);
});

afterEach(stopServer);

describe('the request', () => {
  it('is biased to central Paris and limited to its region', async () => {
    await client.search('15 rue Lepic');
    expect(requestParameters).toEqual([
      {
        q: '15 rue Lepic',
        index: 'address',
        autocomplete: '1',
        limit: '10',
        lat: '48.8534',
        lon: '2.3488',
        depcode: '75,77,78,91,92,93,94,95',
      },
    ]);
  });

  it('keeps URL syntax in the query as text', async () => {
    await client.search('B&B hôtel #2 + 100%&limit=1');
    expect(requestParameters[0]).toMatchObject({ q: 'B&B hôtel #2 + 100%&limit=1', limit: '10' });
  });

  it.each([
    ['line breaks', '15 rue Lepic\r\n75018\tParis\n', '15 rue Lepic 75018 Paris'],
    ['leading punctuation', ' - « 15 rue Lepic', '15 rue Lepic'],
    ['emoji', '📍 15 rue Lepic 🇫🇷', '15 rue Lepic'],
    ['invisible characters', '\u202a15 rue\u00a0Le\u00adpic\u202c', '15 rue Lepic'],
    ['decomposed accents', 'E\u0301lyse\u0301es', 'Élysées'],
    ['over 200 characters', 'rue Lepic '.repeat(50), 'rue Lepic '.repeat(20).trim()],
  ])('is valid for pasted text with %s', async (_, text, expectedQuery) => {
    await client.search(text);
    expect(requestParameters[0].q).toBe(expectedQuery);
  });

  it.each(['', 'ru', '  ru  ', '...ru', '?!?!'])('is not sent for %j', async (text) => {
    expect(await client.search(text)).toEqual([]);
    expect(requestParameters).toEqual([]);
  });
});

describe('the outcome', () => {
  it('has the label and the WGS 84 position of each feature', async () => {
    setResponse(200, buildBody([buildFeature(LEPIC, '75')]));
    expect(await requestAddresses(client, 'lepic')).toEqual({
      status: 'found',
      addresses: [LEPIC],
    });
  });

  it('is an empty list when nothing matches', async () => {
    expect(await requestAddresses(client, 'zzzz')).toEqual({ status: 'found', addresses: [] });
  });

  it('omits results outside the Paris region', async () => {
    setResponse(200, buildBody([buildFeature(MONTPELLIER, '34'), buildFeature(LEPIC, '75')]));
    expect(await client.search('lepic')).toEqual([LEPIC]);
  });

  it('omits incomplete features', async () => {
    const feature = buildFeature(LEPIC, '75');
    setResponse(200, buildBody([null, {}, { ...feature, geometry: null }, feature]));
    expect(await client.search('lepic')).toEqual([LEPIC]);
  });

  it.each([
    ['HTTP 400', 400, '{"code":400,"message":"Failed parsing query"}'],
    ['HTTP 429 with no body', 429, ''],
    ['HTTP 502 with an HTML body', 502, '<html><h1>Bad Gateway</h1></html>'],
    ['the HTML page of a captive portal', 200, '<html><h1>Hotel wi-fi</h1></html>'],
    ['malformed JSON', 200, '{"features":['],
    ['JSON of another shape', 200, '{"features":null}'],
    ['JSON null', 200, 'null'],
  ])('is unavailable on %s', async (_, status, body) => {
    setResponse(status, body);
    expect(await requestAddresses(client, 'lepic')).toEqual({ status: 'unavailable' });
  });

  it('is unavailable when the server never replies', async () => {
    sendResponse = () => {};
    const outcome = await requestAddresses(client, 'lepic', { timeoutMs: 100 });
    expect(outcome).toEqual({ status: 'unavailable' });
  });

  it('is unavailable when the body stalls', async () => {
    sendResponse = (response) => response.writeHead(200).write('{"features":');
    const outcome = await requestAddresses(client, 'lepic', { timeoutMs: 100 });
    expect(outcome).toEqual({ status: 'unavailable' });
  });

  it('is offline when the connection drops before a response', async () => {
    sendResponse = (response) => response.destroy();
    expect(await requestAddresses(client, 'lepic')).toEqual({ status: 'offline' });
  });
});

it('closes the connection of a cancelled request', async () => {
  const controller = new AbortController();
  const pendingResponse = new Promise<ServerResponse>((resolve) => (sendResponse = resolve));
  void requestAddresses(client, 'lepic', { signal: controller.signal, timeoutMs: 600_000 });
  const response = await pendingResponse;

  controller.abort();

  await once(response, 'close');
  expect(response.writableEnded).toBe(false);
});
