import { Asset } from 'expo-asset';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
// The current API deletes synchronously, which would block the app for thousands of files.
import { deleteAsync } from 'expo-file-system/legacy';
import type { ArchiveReader, TileStorage } from '@/services/tiles/TileStorage';

/** Writes are synchronous, so one name serves them all and a crash leaves at most one such file. */
const TEMPORARY_FILE_PATH = 'write.tmp';

async function openArchive(assetId: number): Promise<ArchiveReader> {
  // The shared Asset instance would keep returning the URI of a copy that has been deleted.
  const { name, type, hash, uri } = Asset.fromModule(assetId);
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  if (localUri === null) throw new Error(`asset ${name}.${type} has no local URI`);
  const file = new File(localUri);
  // The default mode also asks for write access, which the iOS app bundle refuses.
  const handle = file.open(FileMode.ReadOnly);
  return {
    readBytes(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close() {
      handle.close();
      // Android reads a copy of the packaged asset, as large as the extracted tiles.
      if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
    },
  };
}

/** Keeps tiles in the cache directory, which is left out of the device's backups. */
export function createDeviceTileStorage(): TileStorage {
  const rootUri = Paths.join(Paths.cache, 'tiles');
  const getUri = (path: string): string => `${rootUri}/${path}`;
  const hasFile = (path: string): boolean => Paths.info(getUri(path)).exists;

  return {
    openArchive,
    getUri,
    hasFile,
    listDirectory(path) {
      const directory = new Directory(getUri(path));
      return directory.exists ? directory.list().map((child) => child.name) : [];
    },
    readBytes: (path) => new File(getUri(path)).bytes(),
    readText: (path) => new File(getUri(path)).text(),
    writeFile(path, content) {
      const file = new File(getUri(path));
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      const temporaryFile = new File(getUri(TEMPORARY_FILE_PATH));
      temporaryFile.write(content);
      // Android ignores the count that FileChannel.write returns, which is short on a full disk.
      if (temporaryFile.size < content.length) {
        throw new Error(`wrote ${temporaryFile.size} of ${content.length} bytes for ${path}`);
      }
      temporaryFile.moveSync(file, { overwrite: true });
    },
    appendText(path, text) {
      // On iOS, `write` with `append` raises an Objective-C exception when the disk is full.
      const handle = new File(getUri(path)).open(FileMode.Append);
      try {
        handle.writeBytes(new TextEncoder().encode(text));
      } finally {
        handle.close();
      }
    },
    deleteFile(path) {
      if (hasFile(path)) new File(getUri(path)).delete();
    },
    deleteDirectory: (path) => deleteAsync(getUri(path), { idempotent: true }),
    getFreeByteCount: () => Paths.availableDiskSpace,
  };
}
