import { readFileSync } from 'node:fs';
import path from 'node:path';

import {
  decodeTileIndex,
  formatTileKey,
  getIndexByteCount,
  type TileManifest,
} from '@/services/tiles/tileArchive';

import { ASSETS_DIRECTORY } from '../../scripts/common/paths';

export function readTileArchive(name: string, directory = path.join(ASSETS_DIRECTORY, 'tiles')) {
  const basePath = path.join(directory, name);
  const manifest: TileManifest = JSON.parse(readFileSync(`${basePath}.json`, 'utf8'));
  const bytes = readFileSync(`${basePath}.tiles`);
  const entries = decodeTileIndex(bytes.subarray(0, getIndexByteCount(manifest.tileCount)));
  const imagesByKey = new Map(
    entries.map((entry) => [
      formatTileKey(entry),
      bytes.subarray(entry.offset, entry.offset + entry.length),
    ]),
  );
  return { manifest, byteCount: bytes.length, imagesByKey };
}
