import fc from 'fast-check';
import {
  CACHE_DIRECTORY,
  JOURNAL_PATH,
  openEmptyTileCache,
  openTileCache,
} from '@/services/tiles/TileCache';
import { computeSum } from '@/utils/computeSum';
import { FakeTileStorage } from '../../fakes/fakeTileStorage';

const IMAGE = new Uint8Array(100);
const MAX_BYTE_COUNT = 3 * IMAGE.length;

let storage: FakeTileStorage;

const toKey = (row: number) => `15/0/${row}`;

async function openCacheWithRows(...rows: number[]) {
  const cache = await openTileCache(storage, MAX_BYTE_COUNT);
  rows.forEach((row) => cache.storeTile(toKey(row), IMAGE, 1000));
  return cache;
}

function listStoredRows() {
  return storage.listDirectory(`${CACHE_DIRECTORY}/15/0`).map(Number).sort();
}

beforeEach(() => {
  storage = new FakeTileStorage();
});

describe('eviction', () => {
  it('holds 200 MB by default', async () => {
    const cache = await openTileCache(storage);
    const megabyteImage = new Uint8Array(1_000_000);
    for (let row = 0; row < 205; row++) cache.storeTile(toKey(row), megabyteImage, 0);
    expect(listStoredRows()).toHaveLength(200);
  });

  it('evicts the least recently used tile, not the oldest', async () => {
    const cache = await openCacheWithRows(1, 2, 3);
    cache.touchTile(toKey(1));
    cache.storeTile(toKey(4), IMAGE, 0);
    expect(listStoredRows()).toEqual([1, 3, 4]);
  });

  it('keeps the order of use across a restart', async () => {
    (await openCacheWithRows(1, 2, 3)).touchTile(toKey(1));
    await openCacheWithRows(4);
    expect(listStoredRows()).toEqual([1, 3, 4]);
  });

  it('matches a list model under random stores, uses and restarts', async () => {
    const operation = fc.record({
      type: fc.constantFrom('store', 'touch', 'restart'),
      row: fc.nat(9),
      byteCount: fc.integer({ min: 1, max: 150 }),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.array(operation, { minLength: 40, maxLength: 80 }),
        async (operations) => {
          storage = new FakeTileStorage();
          let cache = await openCacheWithRows();
          let model: { row: number; byteCount: number }[] = [];
          const getModelByteCount = () => computeSum(model.map((entry) => entry.byteCount));
          for (const { type, row, byteCount } of operations) {
            const otherEntries = model.filter((entry) => entry.row !== row);
            if (type === 'restart') {
              cache = await openCacheWithRows();
            } else if (type === 'touch') {
              cache.touchTile(toKey(row));
              model = [...otherEntries, ...model.filter((entry) => entry.row === row)];
            } else {
              cache.storeTile(toKey(row), new Uint8Array(byteCount), 0);
              model = [...otherEntries, { row, byteCount }];
              while (getModelByteCount() > MAX_BYTE_COUNT) model.shift();
            }
            expect(listStoredRows()).toEqual(model.map((entry) => entry.row).sort());
            expect(cache.getByteCount()).toBe(getModelByteCount());
          }
        },
      ),
      { seed: 9, numRuns: 40 },
    );
  });
});

describe('journal', () => {
  it('keeps the download time across a restart', async () => {
    await openCacheWithRows(1);
    expect((await openCacheWithRows()).touchTile(toKey(1))?.downloadedAtMs).toBe(1000);
  });

  it('shrinks to one record per tile on opening', async () => {
    const cache = await openCacheWithRows(1, 2);
    for (let useCount = 0; useCount < 10; useCount++) cache.touchTile(toKey(1));
    await openCacheWithRows();
    expect(await storage.readText(JOURNAL_PATH)).toBe('\n15/0/2 100 1000;\n15/0/1 100 1000;');
  });

  it('skips a truncated record and reads the following ones', async () => {
    await openCacheWithRows(1);
    storage.appendText(JOURNAL_PATH, '\n15/0/7 100 10');
    await openCacheWithRows(2);
    expect((await openCacheWithRows()).getByteCount()).toBe(200);
  });
});

describe('recovery', () => {
  it('drops a tile whose file was purged', async () => {
    const cache = await openCacheWithRows(1, 2);
    storage.deleteFile(`${CACHE_DIRECTORY}/${toKey(1)}`);
    expect(cache.touchTile(toKey(1))).toBeUndefined();
    expect(cache.getByteCount()).toBe(100);
  });

  it('deletes the tiles of a journal that was purged between launches', async () => {
    await openCacheWithRows(1, 2);
    storage.deleteFile(JOURNAL_PATH);
    await openCacheWithRows();
    expect(listStoredRows()).toEqual([]);
  });

  it('rewrites a journal that was purged while the cache was open', async () => {
    const cache = await openCacheWithRows(1, 2);
    storage.deleteFile(JOURNAL_PATH);
    cache.touchTile(toKey(1));
    expect((await openCacheWithRows()).getByteCount()).toBe(200);
  });

  it('serves a cached tile on a full disk', async () => {
    const cache = await openCacheWithRows(1);
    storage.capacityByteCount = storage.getUsedByteCount();
    expect(cache.touchTile(toKey(1))).toBeDefined();
  });

  it('does not count a tile that could not be written', async () => {
    const cache = await openCacheWithRows(1);
    storage.capacityByteCount = storage.getUsedByteCount() + IMAGE.length / 2;
    expect(() => cache.storeTile(toKey(2), IMAGE, 0)).toThrow('ENOSPC');
    expect((await openCacheWithRows()).getByteCount()).toBe(100);
  });

  it('clears the downloads and no other file', async () => {
    await openCacheWithRows(1, 2);
    storage.writeFile('street-light/v1/0/0/0', IMAGE);
    await openEmptyTileCache(storage);
    expect([...storage.files.keys()]).toEqual(['street-light/v1/0/0/0']);
  });
});
