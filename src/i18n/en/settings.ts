export const settings = {
  title: 'Settings',
  displayMode: {
    title: 'Default display mode',
    street: 'Street',
    street_metro: 'Street+Metro',
    diagram: 'Metro Diagram',
  },
  theme: { title: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
  language: { title: 'Language', system: 'Automatic', en: 'English', fr: 'Français' },
  recentSearches: {
    title: 'Search history',
    clear: 'Clear recent searches',
    count_zero: 'No recent searches',
    count_one: '{{count}} address',
    count_other: '{{count}} addresses',
    confirmTitle: 'Clear recent searches?',
    confirmMessage: 'Your favorites are kept.',
  },
  about: {
    title: 'About',
    tagline: 'Paris metro, offline',
    version: 'Version',
    timetable: 'Timetable date',
    date: '{{date, datetime}}',
    footer:
      'A strapontin is the metro’s fold-down seat. This app is independent of RATP, SNCF and Île-de-France Mobilités. It has no account and no tracking: your places stay on this phone.',
  },
  credits: {
    title: 'Data and credits',
    timetable: 'Lines and timetable',
    stationData: 'Diagram layout, boarding and accessibility',
    map: 'Street map and tracks',
    addresses: 'Addresses',
    boundaries: 'Districts and towns',
    pois: 'Points of interest',
    artwork: 'Typeface and icons',
  },
} as const;
