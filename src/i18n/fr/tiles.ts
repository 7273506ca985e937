import type { tiles as englishTiles } from '../en/tiles';
import type { Translation } from '../Translation';

export const tiles: Translation<typeof englishTiles> = {
  zoomIn: 'Zoom avant',
  zoomOut: 'Zoom arrière',
  extracting: { street: 'Préparation de la carte', diagram: 'Préparation du plan du métro' },
  failure: {
    disk_full: 'Stockage saturé. Libérez {{megabytes, number}} Mo pour préparer la carte.',
    failed: 'Carte incomplète. Les itinéraires restent disponibles.',
  },
  settings: {
    title: 'Carte hors ligne',
    bundled: 'Carte intégrée',
    zoomRange: 'Zoom {{minZoom, number}} à {{maxZoom, number}}',
    status: {
      idle: 'Disponible hors ligne',
      extracting: 'Préparation… {{percent, number}} %',
      disk_full: 'Incomplète : espace insuffisant',
      failed: 'Incomplète : réessayez depuis la carte',
    },
    cache: 'Taille du cache',
    cacheLimit: 'Jusqu’à {{megabytes, number}} Mo',
    cacheSize: '{{megabytes, number}} Mo',
    clear: 'Vider le cache',
    footer:
      'Les vues plus rapprochées se téléchargent à l’affichage. Quand le cache est plein, les zones consultées le moins récemment sont supprimées.',
    confirmTitle: 'Vider le cache de la carte ?',
    confirmMessage:
      'Vous libérez {{megabytes, number}} Mo. La carte intégrée et vos favoris sont conservés.',
    confirm: 'Vider',
    cleared: 'Cache de la carte vidé',
    clearFailed: 'Impossible de vider le cache. Réessayez.',
  },
};
