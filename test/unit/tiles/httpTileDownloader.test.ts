import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import sharp from 'sharp';
import { createHttpTileDownloader } from '@/services/tiles/createHttpTileDownloader';

const USER_AGENT = 'Strapontin/1.0.0';

let lastRequest: IncomingMessage;
let sendResponse: (response: ServerResponse) => void;
let tileImage: Buffer;

const server = createServer((request, response) => {
  lastRequest = request;
  sendResponse(response);
});

function createPng(size: number) {
  return sharp({ create: { width: size, height: size, channels: 3, background: 'white' } })
    .png()
    .toBuffer();
}

function downloadTile(handler: typeof sendResponse, timeoutMs?: number) {
  sendResponse = handler;
  const urlTemplate = `http://127.0.0.1:${(server.address() as AddressInfo).port}/{z}/{x}/{y}.png`;
  return createHttpTileDownloader({ urlTemplate, userAgent: USER_AGENT, timeoutMs })({
    z: 15,
    x: 16598,
    y: 11273,
  });
}

beforeAll(async () => {
  tileImage = await createPng(256);
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

it('returns the body of the response', async () => {
  expect(await downloadTile((response) => response.end(tileImage))).toEqual(
    new Uint8Array(tileImage),
  );
});

it('requests the address of the tile', async () => {
  await downloadTile((response) => response.end(tileImage));
  expect(lastRequest.url).toBe('/15/16598/11273.png');
});

it('names the app in the User-Agent header', async () => {
  await downloadTile((response) => response.end(tileImage));
  expect(lastRequest.headers['user-agent']).toBe(USER_AGENT);
});

it.each([
  { name: 'a captive portal page', createBody: () => '<html>Sign in to the hotel wi-fi</html>' },
  { name: 'an empty body', createBody: () => '' },
  { name: 'a truncated image', createBody: () => tileImage.subarray(0, -20) },
])('rejects $name', async ({ createBody }) => {
  await expect(downloadTile((response) => response.end(createBody()))).rejects.toThrow(
    'complete PNG',
  );
});

it('rejects an image of another size', async () => {
  const largeImage = await createPng(512);
  await expect(downloadTile((response) => response.end(largeImage))).rejects.toThrow('512x512');
});

it('rejects an error status although its body is an image', async () => {
  await expect(downloadTile((response) => response.writeHead(404).end(tileImage))).rejects.toThrow(
    'HTTP 404',
  );
});

it.each([
  { status: 429, headers: { 'Retry-After': '120' }, retryDelayMs: 120_000 },
  { status: 503, headers: { 'Retry-After': 'soon' }, retryDelayMs: 60_000 },
  { status: 403, headers: {}, retryDelayMs: 60_000 },
])(
  'asks for a delay of $retryDelayMs ms after HTTP $status',
  async ({ status, headers, retryDelayMs }) => {
    await expect(
      downloadTile((response) => response.writeHead(status, headers).end()),
    ).rejects.toMatchObject({ retryDelayMs });
  },
);

it('aborts a body that stalls past the timeout', async () => {
  await expect(downloadTile((response) => response.write('\x89PNG'), 50)).rejects.toMatchObject({
    name: 'AbortError',
  });
});

it('names a URL template that lacks a placeholder', () => {
  const urlTemplate = 'https://tiles.invalid/{z}/{x}.png';
  expect(() => createHttpTileDownloader({ urlTemplate, userAgent: USER_AGENT })).toThrow(
    urlTemplate,
  );
});
