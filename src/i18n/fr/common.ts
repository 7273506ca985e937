import type { common as english } from '../en/common';
import type { Translation } from '../Translation';

export const common: Translation<typeof english> = {
  tabs: { map: 'Carte', route: 'Itinéraire', favorites: 'Favoris', quiz: 'Quiz' },
  actions: {
    back: 'Retour',
    cancel: 'Annuler',
    clear: 'Effacer',
    close: 'Fermer',
    retry: 'Réessayer',
    showOnMap: 'Voir sur la carte',
  },
  cityCenterOnly: 'Paris uniquement',
  nearestStationToMe: 'Station la plus proche',
  units: {
    minutes: '{{count}}\u00A0min',
    hours: '{{hours}}\u00A0h\u00A0{{minutes}}',
    meters: '{{value}}\u00A0m',
    kilometers: '{{value, number}}\u00A0km',
  },
  lineName: {
    metro: 'Métro {{name}}',
    rer: 'RER {{name}}',
    train: 'Train {{name}}',
    tram: 'Tram {{name}}',
    shuttle: '{{name}}',
  },
  placeGroups: { station: 'Stations', poi: 'Lieux d’intérêt', address: 'Adresses' },
  categories: {
    station: 'Station',
    address: 'Adresse',
    monument: 'Monument',
    museum: 'Musée',
    park: 'Parc',
    district: 'Quartier',
    worship: 'Lieu de culte',
    shopping: 'Shopping',
    market: 'Marché',
    venue: 'Salle de spectacle',
    stadium: 'Stade',
    transport: 'Gare',
    airport: 'Aéroport',
    day_trip: 'Excursion',
  },
  walkFromStation: '{{station}} à {{duration}}',
  storage: {
    writeFailed: 'Modification non enregistrée. Vérifiez l’espace libre et réessayez.',
    unavailableTitle: 'Impossible d’ouvrir vos données',
    unavailableMessage:
      'Rien n’a été supprimé. La carte et les itinéraires fonctionnent, mais les modifications ne sont pas enregistrées.',
  },
  crash: {
    title: 'Une erreur est survenue',
    message: 'Vos favoris et votre dernier itinéraire sont conservés.',
    restart: 'Redémarrer',
  },
};
