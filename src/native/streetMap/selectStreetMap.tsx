import Constants, { ExecutionEnvironment } from 'expo-constants';
import { lazy, Suspense, type ComponentType, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { TiledStreetMap } from '@/components/viewport/TiledStreetMap';
import type { StreetMapProps } from '@/models/map';
import type { ConnectivitySource } from '@/services/connectivity/ConnectivitySource';
import type { TileStorage } from '@/services/tiles/TileStorage';
import { NativeStreetMap } from './NativeStreetMap';

/** An empty file, present once Google's view has drawn on this device. */
const GOOGLE_MAP_FLAG_PATH = 'google-map-loaded';

/** Expo Go ignores the project's key and has an invalid one of its own. */
function hasGoogleMapsKey(): boolean {
  return (
    Constants.expoConfig?.extra?.hasGoogleMapsKey === true &&
    Constants.executionEnvironment !== ExecutionEnvironment.StoreClient
  );
}

async function readIsOnline(source: ConnectivitySource): Promise<boolean> {
  let stopWatching = (): void => {};
  const isOnline = await new Promise<boolean>((resolve) => {
    stopWatching = source.watchConnection(resolve);
  });
  stopWatching();
  return isOnline;
}

/**
 * Chooses the street map view. Call it once, at launch.
 *
 * On Android, react-native-maps draws with Google's SDK, which crashes without a key and stays
 * blank if its first start is offline. TiledStreetMap covers both cases.
 */
export function selectStreetMap(
  storage: TileStorage,
  connectivitySource: ConnectivitySource,
): ComponentType<StreetMapProps> {
  if (Platform.OS === 'ios') return NativeStreetMap;
  if (!hasGoogleMapsKey()) return TiledStreetMap;
  if (storage.hasFile(GOOGLE_MAP_FLAG_PATH)) return NativeStreetMap;

  function recordGoogleMapLoad(): void {
    try {
      storage.writeFile(GOOGLE_MAP_FLAG_PATH, '');
    } catch {
      // Without the flag, the next launch checks the connection again.
    }
  }

  function FirstGoogleMap(props: StreetMapProps): ReactElement {
    return <NativeStreetMap {...props} onMapLoaded={recordGoogleMapLoad} />;
  }

  const SelectedMap = lazy(async () => ({
    default: (await readIsOnline(connectivitySource)) ? FirstGoogleMap : TiledStreetMap,
  }));

  return function StreetMap(props) {
    return (
      <Suspense>
        <SelectedMap {...props} />
      </Suspense>
    );
  };
}
