export const location = {
  locate: 'Show my location',
  locating: 'Finding your location…',
  nearStation: 'Near {{station}}',
  openSettings: 'Open Settings',
  settingsFailed: 'Couldn’t open Settings. Open them from your home screen.',
  notNow: 'Not now',
  denied: {
    title: 'Location access is off',
    message:
      'Strapontin uses your location only to show you on the map and find the nearest station. Allow it in Settings, or choose a station yourself.',
  },
  services_off: {
    title: 'Location services are off',
    message: 'Turn on location services in your phone’s settings, or choose a station yourself.',
  },
  unavailable: {
    title: 'Location unavailable',
    message:
      'The signal is often lost underground. Try again outdoors, or choose a station yourself.',
  },
  outside_paris: {
    title: 'You appear to be outside Paris',
    message: 'The nearest station is {{station}}, {{distance}} away.',
    accept: 'Use this station',
  },
} as const;
