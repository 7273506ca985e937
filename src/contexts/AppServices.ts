import type { ComponentType } from 'react';
import type { StreetMapProps } from '@/models/map';
import type { Settings } from '@/models/settings';
import type { ConnectivitySource } from '@/services/connectivity/ConnectivitySource';
import type { SqlConnection } from '@/services/database/SqlConnection';
import type { AddressSearch } from '@/services/geocoding/AddressSearch';
import type { LocationSource } from '@/services/location/LocationSource';
import type { TileServices } from '@/services/tiles/TileServices';

/** Everything outside the app's own logic. An entry point passes one value to `App`. */
export interface AppServices {
  openDatabase: () => Promise<SqlConnection>;
  connectivitySource: ConnectivitySource;
  addressSearch: AddressSearch;
  locationSource: LocationSource;
  tiles: TileServices;
  StreetMap: ComponentType<StreetMapProps>;
  /** Makes system views, such as the keyboard and the share sheet, follow the app's theme. */
  applyNativeTheme: (theme: Settings['theme']) => void;
  createUuid: () => string;
  getCurrentTime: () => Date;
  /** Returns a number in [0, 1). */
  getRandomNumber: () => number;
}
