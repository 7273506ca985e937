import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APPLICATION_ID = 'app.strapontin.metro';
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

const LOCATION_PERMISSION_TEXT = {
  en: 'Strapontin uses your location to show you on the map and find the nearest station.',
  fr: 'Strapontin utilise votre position pour vous situer sur la carte et trouver la station la plus proche.',
};

const config: ExpoConfig = {
  name: 'Strapontin',
  slug: 'strapontin',
  description: 'Paris metro, offline',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: {
    en: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PERMISSION_TEXT.en } },
    fr: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PERMISSION_TEXT.fr } },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: '#0059CC',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PERMISSION_TEXT.en,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 120,
        backgroundColor: '#F2EFE9',
        dark: { image: './assets/images/splash.png', backgroundColor: '#1C1C2E' },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
  ],
  extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey) },
};

export default config;
