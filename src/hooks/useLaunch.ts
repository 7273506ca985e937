import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { INITIAL_CAMERA } from '@/constants/mapStyle';
import { preloadMapData } from '@/services/map/mapData';
import { prepareRouting } from '@/services/routing/prepareRouting';
import { prepareSearch } from '@/services/search/searchPlaces';
import { useConnectivityStore, useStorageStore } from './useStores';

const FONT_FILES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

/** Leaves the first frames to the map. */
const INDEX_BUILD_DELAY_MS = 600;

async function buildIndexes(): Promise<void> {
  await prepareSearch();
  await prepareRouting();
}

/** Loads the fonts and the user's data behind the splash screen. Returns true once both settle. */
export function useLaunch(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const storageStatus = useStorageStore((state) => state.status);
  const loadUserData = useStorageStore((state) => state.loadUserData);
  const watchConnection = useConnectivityStore((state) => state.watchConnection);
  const isReady = (areFontsLoaded || fontError !== null) && storageStatus !== 'loading';

  useEffect(() => {
    void loadUserData();
    // Runs while native threads open the database and the fonts.
    preloadMapData(INITIAL_CAMERA.zoom);
  }, [loadUserData]);

  useEffect(() => watchConnection(), [watchConnection]);

  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hide();
    const timer = setTimeout(buildIndexes, INDEX_BUILD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isReady]);

  return isReady;
}
