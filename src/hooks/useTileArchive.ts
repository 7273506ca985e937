import { useServices } from '@/contexts/AppContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { TileManifest } from '@/services/tiles/tileArchive';
import type { ArchiveName, TileSet } from '@/services/tiles/TileServices';

/** Returns the bundled archive of `tileSet` for the current theme. */
export function useTileArchive(tileSet: TileSet): { name: ArchiveName; manifest: TileManifest } {
  const name: ArchiveName = `${tileSet}-${useTheme().scheme}`;
  return { name, manifest: useServices().tiles.archives[name].manifest };
}
