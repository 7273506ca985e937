/** Runs on the in-memory native module that expo-file-system publishes for Jest. */
import { File, Paths } from 'expo-file-system';
import { createDeviceTileStorage } from '@/native/createDeviceTileStorage';

let mockAssetUri: string;

jest.mock('expo-asset', () => ({
  Asset: class {
    static fromModule = () => ({});
    downloadAsync = async () => ({ localUri: mockAssetUri });
  },
}));

const storage = createDeviceTileStorage();
const BYTES = Uint8Array.of(1, 2, 3, 4);

function createAssetFile(directory: 'cache' | 'bundle') {
  const file = new File(Paths[directory], 'street.tiles');
  file.write(BYTES);
  mockAssetUri = file.uri;
  return file;
}

afterEach(() => jest.restoreAllMocks());

it('writes a file into directories that do not exist yet', async () => {
  storage.writeFile('street/v1/14/1/2', BYTES);
  expect(await storage.readBytes('street/v1/14/1/2')).toEqual(BYTES);
});

it('keeps the previous content when a write is cut short', async () => {
  storage.writeFile('atomic/file', 'old');
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementation(function (this: File, content) {
    write.call(this, content.slice(0, 1));
  });
  expect(() => storage.writeFile('atomic/file', 'new')).toThrow('wrote 1 of 3 bytes');
  expect(await storage.readText('atomic/file')).toBe('old');
});

it('appends text', async () => {
  storage.writeFile('journal', 'a');
  storage.appendText('journal', 'b');
  expect(await storage.readText('journal')).toBe('ab');
});

it('lists the names in a directory', () => {
  ['versions/v1/index', 'versions/v2/index'].forEach((path) => storage.writeFile(path, BYTES));
  expect(storage.listDirectory('versions')).toEqual(['v1', 'v2']);
});

it('lists nothing in an absent directory', () => {
  expect(storage.listDirectory('absent')).toEqual([]);
});

it('deletes a file', () => {
  storage.writeFile('deleted', BYTES);
  storage.deleteFile('deleted');
  expect(storage.hasFile('deleted')).toBe(false);
});

it('ignores the deletion of an absent file', () => {
  expect(() => storage.deleteFile('absent')).not.toThrow();
});

it('reads a byte range of an archive', async () => {
  createAssetFile('bundle');
  expect((await storage.openArchive(1)).readBytes(1, 2)).toEqual(Uint8Array.of(2, 3));
});

it.each([
  { directory: 'cache', isKept: false },
  { directory: 'bundle', isKept: true },
] as const)(
  'closing keeps an archive in the $directory directory: $isKept',
  async ({ directory, isKept }) => {
    const file = createAssetFile(directory);
    (await storage.openArchive(1)).close();
    expect(file.exists).toBe(isKept);
  },
);
