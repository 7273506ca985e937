import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { getIndexByteCount } from '@/services/tiles/tileArchive';
import { TileExtractor, type ExtractionState } from '@/services/tiles/TileExtractor';
import type { BundledArchive } from '@/services/tiles/TileServices';
import { FakeTileStorage } from '../../fakes/fakeTileStorage';
import { addTestArchive, createTestImage, TEST_IMAGE_BYTE_COUNT } from '../../support/tiles';

const DIRECTORY = 'street-light/v1';
const TILE_COUNT = 1 + 4 + 16 + 64;

let storage: FakeTileStorage;
let archive: BundledArchive;
let states: ExtractionState[];

function installApp() {
  storage = new FakeTileStorage();
  archive = addTestArchive(storage, 3);
}

function launchExtractor() {
  states = [];
  return new TileExtractor('street-light', archive, storage, (state) => states.push(state));
}

function countValidTiles() {
  return storage.listFilePaths(DIRECTORY).filter((path) => {
    const expectedImage = createTestImage(path.slice(DIRECTORY.length + 1));
    return String(storage.files.get(path)) === String(expectedImage);
  }).length;
}

beforeEach(installApp);

describe('first launch', () => {
  it('writes every tile to its own z/x/y file', async () => {
    await launchExtractor().requestTiles([]);
    expect(countValidTiles()).toBe(TILE_COUNT);
  });

  it.each(['street-light', 'street-dark', 'diagram-light', 'diagram-dark'])(
    'extracts all of the real %s archive',
    async (name) => {
      archive.manifest = JSON.parse(readFileSync(`assets/tiles/${name}.json`, 'utf8'));
      storage.archiveBytes.set(archive.assetId, readFileSync(`assets/tiles/${name}.tiles`));
      await launchExtractor().requestTiles([]);
      const { extractedByteCount, tileCount } = archive.manifest;
      expect(storage.getUsedByteCount()).toBe(extractedByteCount + getIndexByteCount(tileCount));
    },
  );

  it('publishes the requested tiles before it extracts the others', async () => {
    await launchExtractor().requestTiles(['3/7/7', '3/6/7']);
    expect(states.find(({ tileUris }) => tileUris.size === 2)).toMatchObject({ percent: 0 });
  });

  it('gives priority to a request that arrives during the pass', async () => {
    const writeFile = jest.spyOn(storage, 'writeFile');
    const requestLastTile = jest
      .fn()
      .mockImplementationOnce(() => extractor.requestTiles(['3/7/7']));
    const extractor = new TileExtractor('street-light', archive, storage, ({ percent }) => {
      if (percent === 20) requestLastTile();
    });
    await extractor.requestTiles([]);
    expect(writeFile.mock.calls[TILE_COUNT * 0.2][0]).toBe(`${DIRECTORY}/3/7/7`);
  });

  it('reports progress that rises to 100 percent', async () => {
    await launchExtractor().requestTiles([]);
    const percents = states.map(({ percent }) => percent);
    expect(percents).toEqual([...percents].sort((first, second) => first - second));
    expect(states.at(-1)).toMatchObject({ status: 'idle', percent: 100 });
  });

  it('lets other tasks run between slow writes', async () => {
    let timeMs = 0;
    const clock = jest.spyOn(Date, 'now').mockImplementation(() => timeMs++);
    const tileCounts: number[] = [];
    const timer = setInterval(() => tileCounts.push(countValidTiles()), 0);
    await launchExtractor().requestTiles([]);
    clearInterval(timer);
    clock.mockRestore();
    expect(tileCounts.some((count) => count > 0 && count < TILE_COUNT)).toBe(true);
  });
});

describe('later launches', () => {
  beforeEach(() => launchExtractor().requestTiles([]));

  it('publishes stored tiles synchronously', () => {
    void launchExtractor().requestTiles(['2/1/1']);
    expect(states.at(-1)?.tileUris.get('2/1/1')).toBe(storage.getUri(`${DIRECTORY}/2/1/1`));
  });

  it('does not open the archive for a tile that it does not contain', async () => {
    const openArchive = jest.spyOn(storage, 'openArchive');
    await launchExtractor().requestTiles(['2/1/1', '9/0/0']);
    expect(openArchive).not.toHaveBeenCalled();
  });

  it('restores every purged file once one of them is requested', async () => {
    await storage.deleteDirectory(`${DIRECTORY}/3`);
    await launchExtractor().requestTiles(['3/1/1']);
    expect(countValidTiles()).toBe(TILE_COUNT);
  });

  it('restores a directory that was purged while the app was running', async () => {
    const extractor = launchExtractor();
    await extractor.requestTiles(['3/1/1']);
    storage.files.clear();
    await extractor.requestTiles(['3/1/1']);
    expect(countValidTiles()).toBe(TILE_COUNT);
  });

  it('restores a purged tile although the stored index is truncated', async () => {
    storage.writeFile(`${DIRECTORY}/index`, new Uint8Array(7));
    storage.deleteFile(`${DIRECTORY}/3/1/1`);
    await launchExtractor().requestTiles(['3/1/1']);
    expect(countValidTiles()).toBe(TILE_COUNT);
  });

  it('deletes the files of an outdated archive before it needs their space', async () => {
    storage.capacityByteCount = storage.getUsedByteCount();
    archive = addTestArchive(storage, 3, 'v2');
    await launchExtractor().requestTiles([]);
    expect(storage.listDirectory('street-light')).toEqual(['v2']);
    expect(states.at(-1)?.status).toBe('idle');
  });
});

describe('failures', () => {
  it('reports a full disk', async () => {
    storage.capacityByteCount = 10 * TEST_IMAGE_BYTE_COUNT;
    await launchExtractor().requestTiles([]);
    expect(states.at(-1)?.status).toBe('disk_full');
  });

  it('publishes the requested tiles that fit on a full disk', async () => {
    storage.capacityByteCount = TEST_IMAGE_BYTE_COUNT;
    await launchExtractor().requestTiles(['3/7/7', '3/6/7']);
    expect([...states.at(-1)!.tileUris.keys()]).toEqual(['3/7/7']);
  });

  it('finishes on a retry after space has been freed', async () => {
    const extractor = launchExtractor();
    storage.capacityByteCount = 10 * TEST_IMAGE_BYTE_COUNT;
    await extractor.requestTiles([]);
    storage.capacityByteCount = Infinity;
    await extractor.resumeExtraction();
    expect(states.at(-1)?.status).toBe('idle');
    expect(countValidTiles()).toBe(TILE_COUNT);
  });

  it('resumes after an interruption at any tile, and writes only the rest', async () => {
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 0, max: TILE_COUNT }), async (writtenCount) => {
        installApp();
        storage.capacityByteCount = writtenCount * TEST_IMAGE_BYTE_COUNT;
        await launchExtractor().requestTiles(['3/4/4']);
        storage.capacityByteCount = Infinity;
        const writeFile = jest.spyOn(storage, 'writeFile');
        await launchExtractor().requestTiles(['3/4/4']);
        expect(countValidTiles()).toBe(TILE_COUNT);
        const tileWrites = writeFile.mock.calls.filter(([path]) => !path.endsWith('index'));
        expect(tileWrites).toHaveLength(TILE_COUNT - writtenCount);
      }),
      { seed: 3, numRuns: 25 },
    );
  });

  it('reports an archive that cannot be opened', async () => {
    storage.archiveBytes.clear();
    await launchExtractor().requestTiles([]);
    expect(states.at(-1)?.status).toBe('failed');
  });

  it('writes no partial tile from a truncated archive', async () => {
    storage.archiveBytes.set(
      archive.assetId,
      storage.archiveBytes.get(archive.assetId)!.slice(0, -1),
    );
    await launchExtractor().requestTiles([]);
    expect(storage.hasFile(`${DIRECTORY}/3/7/7`)).toBe(false);
    expect(states.at(-1)?.status).toBe('failed');
  });
});
