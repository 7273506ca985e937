import type { TileAddress } from './tileArchive';
import type { TileDownloader } from './TileServices';

export const DEFAULT_TILE_URL_TEMPLATE = 'https://tile.openstreetmap.org/{z}/{x}/{y}.png';

/** The width and height of a downloaded image. The native map crops ancestors by this size. */
export const DOWNLOADED_TILE_SIZE_PIXELS = 256;

const DEFAULT_TIMEOUT_MS = 10_000;
const DEFAULT_RETRY_DELAY_MS = 60_000;
const MAX_IMAGE_BYTE_COUNT = 1_000_000;
const REFUSAL_STATUS_CODES = [403, 418, 429, 503];

/** The signature, then the length and type of the IHDR chunk, whose first fields are the size. */
const PNG_HEADER = '\x89PNG\r\n\x1a\n\0\0\0\rIHDR';
const PNG_TRAILER = 'IEND\xae\x42\x60\x82';

/** The server blocks or throttles this client: no tile may be requested for `retryDelayMs`. */
export class TileServerRefusalError extends Error {
  constructor(
    status: number,
    readonly retryDelayMs: number,
  ) {
    super(`tile server returned HTTP ${status}, retry after ${retryDelayMs} ms`);
  }
}

export interface TileServerOptions {
  urlTemplate: string;
  /** Must name the app: OpenStreetMap blocks the default of an HTTP library. */
  userAgent: string;
  timeoutMs?: number;
}

/** Rejects an error page, a captive portal's page, a truncated file and a wrong tile size. */
function assertTileImage(image: Uint8Array): void {
  const header = String.fromCharCode(...image.subarray(0, PNG_HEADER.length));
  const trailer = String.fromCharCode(...image.subarray(-PNG_TRAILER.length));
  if (header !== PNG_HEADER || trailer !== PNG_TRAILER || image.length > MAX_IMAGE_BYTE_COUNT) {
    throw new Error(
      `tile must be a complete PNG of at most ${MAX_IMAGE_BYTE_COUNT} bytes, received ${image.length} bytes`,
    );
  }
  const sizeFields = new DataView(image.buffer, image.byteOffset + PNG_HEADER.length);
  const [width, height] = [sizeFields.getUint32(0), sizeFields.getUint32(4)];
  if (width !== DOWNLOADED_TILE_SIZE_PIXELS || height !== DOWNLOADED_TILE_SIZE_PIXELS) {
    throw new Error(
      `tile size must be ${DOWNLOADED_TILE_SIZE_PIXELS} px, received ${width}x${height}`,
    );
  }
}

/** `Retry-After` is a number of seconds or an HTTP date. */
function parseRetryDelayMs(retryAfter: string): number {
  const delayMs = /^\d+$/.test(retryAfter)
    ? Number(retryAfter) * 1000
    : Date.parse(retryAfter) - Date.now();
  return delayMs > 0 ? delayMs : DEFAULT_RETRY_DELAY_MS;
}

async function readTileImage(response: Response): Promise<Uint8Array> {
  if (REFUSAL_STATUS_CODES.includes(response.status)) {
    const retryDelayMs = parseRetryDelayMs(response.headers.get('Retry-After') ?? '');
    throw new TileServerRefusalError(response.status, retryDelayMs);
  }
  if (!response.ok) throw new Error(`tile server returned HTTP ${response.status}`);
  const image = new Uint8Array(await response.arrayBuffer());
  assertTileImage(image);
  return image;
}

export function createHttpTileDownloader({
  urlTemplate,
  userAgent,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: TileServerOptions): TileDownloader {
  if (!['{z}', '{x}', '{y}'].every((placeholder) => urlTemplate.includes(placeholder))) {
    throw new Error(`tile URL template must contain {z}, {x} and {y}, received "${urlTemplate}"`);
  }
  return async function downloadTile(address) {
    const url = urlTemplate.replace(/\{([zxy])\}/g, (_, field: keyof TileAddress) =>
      String(address[field]),
    );
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const headers = { 'User-Agent': userAgent };
      return await readTileImage(await fetch(url, { headers, signal: controller.signal }));
    } finally {
      clearTimeout(timer);
    }
  };
}
