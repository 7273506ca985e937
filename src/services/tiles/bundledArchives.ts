import type { TileServices } from './TileServices';

export const bundledArchives: TileServices['archives'] = {
  'street-light': {
    manifest: require('@assets/tiles/street-light.json'),
    assetId: require('@assets/tiles/street-light.tiles'),
  },
  'street-dark': {
    manifest: require('@assets/tiles/street-dark.json'),
    assetId: require('@assets/tiles/street-dark.tiles'),
  },
  'diagram-light': {
    manifest: require('@assets/tiles/diagram-light.json'),
    assetId: require('@assets/tiles/diagram-light.tiles'),
  },
  'diagram-dark': {
    manifest: require('@assets/tiles/diagram-dark.json'),
    assetId: require('@assets/tiles/diagram-dark.tiles'),
  },
};
