import type { search as english } from '../en/search';
import type { Translation } from '../Translation';

export const search: Translation<typeof english> = {
  field: {
    search: 'Station, lieu, adresse',
    origin: 'D’où partez-vous\u00a0?',
    destination: 'Où allez-vous\u00a0?',
    clear: 'Effacer la recherche',
  },
  filters: { all: 'Tout', station: 'Stations', poi: 'Lieux', address: 'Adresses' },
  sections: {
    favorite: 'Favoris',
    recent: 'Recherches récentes',
    mainStations: 'Principales stations',
    topSights: 'Incontournables',
    streets: 'Rues de la carte hors ligne',
  },
  showMore: 'Afficher plus',
  showMoreOf: 'Afficher plus\u00a0: {{section}}',
  searching: 'Recherche en cours',
  nearestStation: { hint: 'Partir de votre position', locating: 'Localisation en cours…' },
  hiddenStations: {
    message_one: '{{count}} station correspondante se trouve hors de Paris.',
    message_other: '{{count}} stations correspondantes se trouvent hors de Paris.',
    action: 'Afficher toutes les stations',
  },
  addresses: {
    needsConnection: 'connexion requise',
    offline:
      'Il faut une connexion pour chercher une nouvelle adresse\u00a0; les adresses enregistrées et récentes restent disponibles.',
    unavailable: 'Recherche d’adresses indisponible, réessayez.',
    loading: 'Recherche d’adresses…',
    nearestNumber: 'N°\u00a0{{number}} introuvable, numéro le plus proche',
    promptTitle: 'Trouver une adresse',
    prompt: 'Saisissez au moins {{count}} caractères d’une adresse en Île-de-France.',
  },
  noResults: {
    title: 'Aucun résultat',
    all: 'Vérifiez l’orthographe ou essayez avec moins de mots.',
    station: 'Aucune station ne porte ce nom.',
    poi: 'Aucun lieu d’intérêt ne porte ce nom.',
    address: 'Cette adresse est introuvable en Île-de-France.',
    searchAll: 'Chercher partout',
  },
};
