import { TileServerRefusalError } from '@/services/tiles/createHttpTileDownloader';
import type { TileAddress } from '@/services/tiles/tileArchive';
import { TileDownloadQueue, type DownloadState } from '@/services/tiles/TileDownloadQueue';
import { FakeTileStorage } from '../../fakes/fakeTileStorage';

const DAY_MS = 24 * 60 * 60 * 1000;
const LATENCY_MS = 100;

let storage: FakeTileStorage;
let downloadTile: jest.Mock<Promise<Uint8Array>, [TileAddress]>;
let queue: TileDownloadQueue;
let state: DownloadState;

function launchQueue() {
  queue = new TileDownloadQueue(
    { storage, downloadTile },
    Date.now,
    (newState) => (state = newState),
  );
}

const requestRows = (...rows: number[]) =>
  queue.requestTiles(rows.map((y) => ({ z: 15, x: 0, y })));

async function downloadRows(...rows: number[]) {
  await requestRows(...rows);
  await jest.runAllTimersAsync();
}

const listDownloadedRows = () => downloadTile.mock.calls.map(([{ y }]) => y);

beforeEach(() => {
  jest.useFakeTimers();
  storage = new FakeTileStorage();
  downloadTile = jest.fn(
    (_) => new Promise((resolve) => setTimeout(resolve, LATENCY_MS, new Uint8Array(10))),
  );
  launchQueue();
});

describe('usage policy', () => {
  it('downloads the requested tiles and no others', async () => {
    await downloadRows(1, 2, 3);
    expect(listDownloadedRows()).toEqual([1, 2, 3]);
  });

  it('runs at most two downloads at once', async () => {
    await requestRows(1, 2, 3, 4);
    expect(listDownloadedRows()).toEqual([1, 2]);
  });

  it('drops queued tiles that have left the view', async () => {
    await requestRows(1, 2, 3, 4);
    await downloadRows(5);
    expect(listDownloadedRows()).toEqual([1, 2, 5]);
  });

  it('does not repeat a download that is in progress', async () => {
    await requestRows(1);
    await downloadRows(1);
    expect(listDownloadedRows()).toEqual([1]);
  });

  it.each([
    { ageDays: 6.9, expectedRows: [1] },
    { ageDays: 7.1, expectedRows: [1, 1] },
  ])(
    'has downloaded $expectedRows after a restart $ageDays days later',
    async ({ ageDays, expectedRows }) => {
      await downloadRows(1);
      jest.advanceTimersByTime(ageDays * DAY_MS);
      launchQueue();
      await downloadRows(1);
      expect(listDownloadedRows()).toEqual(expectedRows);
    },
  );

  it.each([
    { delayMs: 29_000, expectedRows: [1] },
    { delayMs: 31_000, expectedRows: [1, 2] },
  ])(
    'has requested $expectedRows $delayMs ms after a refusal of 30 s',
    async ({ delayMs, expectedRows }) => {
      downloadTile.mockRejectedValueOnce(new TileServerRefusalError(429, 30_000));
      await downloadRows(1);
      jest.advanceTimersByTime(delayMs);
      await downloadRows(2);
      expect(listDownloadedRows()).toEqual(expectedRows);
    },
  );
});

describe('published state', () => {
  it('lists each tile as soon as it arrives', async () => {
    await requestRows(1, 2, 3);
    await jest.advanceTimersByTimeAsync(LATENCY_MS);
    expect([...state.tileUris.keys()]).toEqual(['15/0/1', '15/0/2']);
  });

  it('increases the revision once per batch', async () => {
    await downloadRows(1, 2, 3, 4, 5);
    expect(state.revision).toBe(1);
  });

  it('leaves out a tile that failed, and goes on with the others', async () => {
    downloadTile.mockRejectedValueOnce(new Error('timeout'));
    await downloadRows(1, 2, 3);
    expect([...state.tileUris.keys()]).toEqual(['15/0/2', '15/0/3']);
  });

  it('keeps an expired tile whose refresh fails', async () => {
    await downloadRows(1);
    jest.advanceTimersByTime(8 * DAY_MS);
    downloadTile.mockRejectedValueOnce(new Error('timeout'));
    await downloadRows(1);
    expect(state.tileUris.has('15/0/1')).toBe(true);
  });

  it('counts a download that ends after the cache was cleared', async () => {
    await downloadRows(1, 2);
    await requestRows(3);
    await queue.clearCache();
    await jest.runAllTimersAsync();
    launchQueue();
    await queue.loadCacheSize();
    expect(state.cacheByteCount).toBe(10);
  });

  it('opens the cache again after a failed opening', async () => {
    jest.spyOn(storage, 'deleteDirectory').mockRejectedValueOnce(new Error('EIO'));
    await downloadRows(1);
    await downloadRows(1);
    expect(state.tileUris.has('15/0/1')).toBe(true);
  });
});
