/**
 * The format of a bundled tile pyramid, shared by the build scripts and the app.
 *
 * `<name>.json` is the manifest, small enough to import at launch. `<name>.tiles` starts with the
 * index, one entry of five little-endian uint32 per tile (z, x, y, offset, length), followed by the
 * PNG images. Entries are in extraction order, low zooms first; identical images share an offset.
 */
import type { WorldBounds } from '@/services/geo/mercator';

/** XYZ scheme: row 0 is at the top. */
export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export interface TileIndexEntry extends TileAddress {
  /** In bytes, from the start of the archive. */
  offset: number;
  length: number;
}

export interface TileManifest {
  /** Changes whenever the archive's bytes do. Safe to use in a file name. */
  contentHash: string;
  minZoom: number;
  maxZoom: number;
  /** The area that a camera may show. The highest zooms may cover only part of it. */
  bounds: WorldBounds;
  tileCount: number;
  /** The total size of the images once each tile is a file. */
  extractedByteCount: number;
}

/** The width and height of a bundled tile's image. */
export const TILE_SIZE_PIXELS = 512;

const FIELD_BYTE_COUNT = Uint32Array.BYTES_PER_ELEMENT;
const ENTRY_BYTE_COUNT = 5 * FIELD_BYTE_COUNT;

/** Returns `z/x/y`: a tile's key in a map, and its relative path on disk. */
export function formatTileKey({ z, x, y }: TileAddress): string {
  return `${z}/${x}/${y}`;
}

/** Returns the size of `entryCount` index entries, which is also the offset of the next one. */
export function getIndexByteCount(entryCount: number): number {
  return entryCount * ENTRY_BYTE_COUNT;
}

export function encodeTileIndex(entries: readonly TileIndexEntry[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(getIndexByteCount(entries.length)));
  entries
    .flatMap(({ z, x, y, offset, length }) => [z, x, y, offset, length])
    .forEach((value, fieldIndex) => view.setUint32(fieldIndex * FIELD_BYTE_COUNT, value, true));
  return new Uint8Array(view.buffer);
}

/** Decodes the whole index, or any run of whole entries. */
export function decodeTileIndex(bytes: Uint8Array): TileIndexEntry[] {
  if (bytes.length % ENTRY_BYTE_COUNT !== 0) {
    throw new Error(
      `tile index length must be a multiple of ${ENTRY_BYTE_COUNT}, received ${bytes.length}`,
    );
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const entries: TileIndexEntry[] = [];
  for (let entryOffset = 0; entryOffset < bytes.length; entryOffset += ENTRY_BYTE_COUNT) {
    entries.push({
      z: view.getUint32(entryOffset, true),
      x: view.getUint32(entryOffset + FIELD_BYTE_COUNT, true),
      y: view.getUint32(entryOffset + 2 * FIELD_BYTE_COUNT, true),
      offset: view.getUint32(entryOffset + 3 * FIELD_BYTE_COUNT, true),
      length: view.getUint32(entryOffset + 4 * FIELD_BYTE_COUNT, true),
    });
  }
  return entries;
}
