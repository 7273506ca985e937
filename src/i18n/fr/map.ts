import type { map as englishMap } from '../en/map';
import type { Translation } from '../Translation';

export const map: Translation<typeof englishMap> = {
  search: 'Rechercher',
  searchPlaceholder: 'Station, lieu, adresse',
  settings: 'Réglages',
  offline: 'Hors ligne',
  offlineDetail:
    'Vous êtes hors ligne. La carte, les itinéraires et vos favoris restent disponibles.',
  zoomLimit: 'Une connexion est nécessaire pour plus de détails',
  attribution: {
    street: '© OpenMapTiles © contributeurs OpenStreetMap',
    diagram: 'Données : Île-de-France Mobilités',
  },
  categories: {
    monument: 'Monuments',
    museum: 'Musées',
    park: 'Parcs',
    district: 'Quartiers',
    worship: 'Lieux de culte',
    shopping: 'Shopping',
    market: 'Marchés',
    venue: 'Spectacles',
    stadium: 'Stades',
    transport: 'Gares',
    airport: 'Aéroports',
    day_trip: 'Excursions',
  },
  placeCount_one: '{{count}} lieu',
  placeCount_other: '{{count}} lieux, par popularité',
  sheet: { expand: 'Agrandir', collapse: 'Réduire' },
  place: {
    routeTo: 'Y aller',
    routeFrom: 'Partir d’ici',
    nearestStation: 'Station la plus proche',
    walk: '{{duration}} à pied',
    savedPlace: 'Lieu enregistré',
    addFavorite: 'Ajouter aux favoris',
    removeFavorite: 'Retirer des favoris',
    removeTitle: 'Retirer des favoris ?',
    removeMessage: '« {{name}} » ne figurera plus dans vos favoris.',
    remove: 'Retirer',
  },
  overlay: {
    route: { back: 'Retour à l’itinéraire', clear: 'Effacer l’itinéraire' },
    line: { back: 'Retour au plan de ligne', clear: 'Masquer la ligne' },
    quiz: { back: 'Retour au quiz', clear: 'Effacer le repère' },
    destination: 'Arrivée\u00A0: {{name}}',
  },
};
