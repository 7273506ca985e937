export const tiles = {
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  extracting: { street: 'Preparing the offline map', diagram: 'Preparing the metro diagram' },
  failure: {
    disk_full: 'Storage is full. Free up {{megabytes, number}} MB to finish preparing the map.',
    failed: 'Part of the map couldn’t be prepared. Search and routes still work.',
  },
  settings: {
    title: 'Offline map',
    bundled: 'Built-in map',
    zoomRange: 'Zoom {{minZoom, number}}–{{maxZoom, number}}',
    status: {
      idle: 'Works offline',
      extracting: 'Preparing… {{percent, number}}%',
      disk_full: 'Incomplete: not enough storage',
      failed: 'Incomplete: try again from the map',
    },
    cache: 'Cache size',
    cacheLimit: 'Up to {{megabytes, number}} MB',
    cacheSize: '{{megabytes, number}} MB',
    clear: 'Clear cache',
    footer:
      'Closer zooms download as you view them. When the cache is full, the areas you haven’t viewed for longest are removed.',
    confirmTitle: 'Clear the map cache?',
    confirmMessage:
      'This frees {{megabytes, number}} MB. The built-in map and your favorites stay.',
    confirm: 'Clear',
    cleared: 'Map cache cleared',
    clearFailed: 'Couldn’t clear the cache. Try again.',
  },
} as const;
