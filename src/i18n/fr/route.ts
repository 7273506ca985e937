import type { route as english } from '../en/route';
import type { Translation } from '../Translation';

export const route: Translation<typeof english> = {
  planner: {
    origin: 'Départ',
    destination: 'Arrivée',
    placeholder: { origin: 'Choisir un départ', destination: 'Choisir une destination' },
    swap: 'Inverser le départ et l’arrivée',
    accessibleOnly: 'Stations accessibles uniquement',
    find: 'Rechercher',
    lastRoute: 'Dernier itinéraire',
    favorites: 'Vers un favori',
    airports: 'Vers un aéroport',
    topSights: 'Vers un incontournable',
  },
  header: {
    from: 'Départ\u00A0: {{origin}}',
    fromPosition: 'Départ près de la station {{station}}',
    share: 'Partager cet itinéraire',
  },
  transfers_zero: 'Sans changement',
  transfers_one: '{{count}} changement',
  transfers_other: '{{count}} changements',
  reasons: {
    best: 'Meilleur itinéraire',
    nearest_stations: 'Au plus près',
    chosen_stations: 'Vos stations',
    fewer_transfers: 'Plus direct',
    other_station: 'Autre station',
    walk: 'Tout à pied',
  },
  saving: '{{duration}} de moins, attente incluse',
  alreadyThere: {
    title: 'Vous y êtes déjà',
    sameStation: 'Le départ et l’arrivée sont identiques.',
    walk: 'Ces deux lieux dépendent de la même station\u00A0: il n’y a pas de train à prendre.',
    edit: 'Modifier l’itinéraire',
  },
  restrictions: {
    avoidLine: 'Éviter cette ligne',
    avoiding: 'Ligne évitée',
    allowLine: 'Ne plus éviter\u00A0: {{line}}',
    allowAllStations: 'Autoriser toutes les stations',
    blockedTitle: 'Aucun itinéraire',
    blockedByLine: 'Ce trajet est impossible sans cette ligne\u00A0: {{line}}.',
    blockedByAccess: 'Ce trajet est impossible par les seules stations accessibles.',
  },
  walk: {
    distance: 'Environ {{distance}}',
    summary: 'Environ {{distance}} à vol d’oiseau',
    sentence:
      'Marchez depuis {{from}} vers {{to}}, environ {{distance}} à vol d’oiseau, {{duration}}',
  },
  transfer: {
    summary: 'Changement\u00A0: {{walk}} à pied, {{wait}} d’attente',
    link: 'Suivez les panneaux\u00A0: {{walk}} à pied',
    streetLink: 'Continuez à pied\u00A0: {{walk}}',
    sentence: 'Changez à la station {{from}}, {{walk}} à pied, {{wait}} d’attente',
    linkSentence: 'Prenez la correspondance entre {{from}} et {{to}}, {{duration}}',
  },
  ride: {
    towards: 'direction',
    or: 'ou',
    stops_one: '{{value}} arrêt',
    stops_other: '{{value}} arrêts',
    frequency: 'toutes les {{duration}} env.',
    sentence:
      'À la station {{from}}, prenez le {{line}} direction {{terminus}} et descendez à la station {{to}}, {{stops}}, {{duration}}',
    expandHint: 'Affiche les arrêts',
    board: { front: 'Montez à l’avant', middle: 'Montez au milieu', rear: 'Montez à l’arrière' },
    loop: 'Restez à bord à {{station}}',
    nonStopping: 'Certains trains ne desservent pas {{station}}\u00A0: vérifiez l’écran du quai',
    infrequent: 'Trains rares\u00A0: vérifiez les horaires avant de partir',
    access: {
      staff_help: '{{station}}\u00A0: demandez la rampe à un agent',
      booking: '{{station}}\u00A0: assistance à réserver',
    },
  },
  service: {
    titles: {
      near_last: 'Bientôt le dernier train',
      past_last: 'Trop tard pour le dernier train',
      before_first: 'Le service n’a pas commencé',
      no_service: 'Pas de train aujourd’hui',
      no_direct_train: 'Pas de train direct en ce moment',
    },
    near_last: 'Dernier train vers {{time}}',
    past_last: 'Dernier train vers {{time}}',
    before_first: 'Premier train vers {{time}}',
    no_service: 'Aucun train ne fait ce trajet aujourd’hui',
    no_direct_train: 'À cette heure, changez de train à {{station}}',
    ride: '{{line}} depuis {{station}}.\n{{warning}}.',
    noAlternative: 'Pensez au bus ou au taxi.',
  },
  fare: {
    title: 'Tickets',
    tickets: {
      metro_train_rer: 'Ticket Métro-Train-RER',
      bus_tram: 'Ticket Bus-Tram',
      airport: 'Ticket Aéroports',
      sncf: 'Billet SNCF',
    },
    ticketCount: '{{count}} tickets',
    price: '{{euros, currency(EUR)}}\u00A0en\u00A0{{year}}',
    airportTitle: 'Il vous faut le ticket Aéroports',
    airportMessage:
      'Demandez «\u00A0Paris Région – Aéroports\u00A0». Un ticket ordinaire n’est pas valable.',
    sncfNote:
      'Ce trajet sort de l’Île-de-France\u00A0: les tickets franciliens ne sont pas valables.',
    unpricedNote: '{{line}}\u00A0: tarif éventuel non compris.',
    streetTransferNote:
      'Entre {{from}} et {{to}}, le changement peut passer par la rue et demander un nouveau ticket.',
  },
  share: {
    title: '{{origin}} → {{destination}}',
    failed: 'Impossible de partager cet itinéraire.',
  },
};
