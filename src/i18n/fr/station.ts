import type { station as english } from '../en/station';
import type { Translation } from '../Translation';

export const station: Translation<typeof english> = {
  lines: {
    allStations: 'Stations et correspondances',
    hint: 'Affiche toutes les stations de cette ligne',
  },
  sign: { exit: 'Sortie', entrance: 'Accès' },
  numberedSign: { exit: 'Sortie {{number}}', entrance: 'Accès {{number}}' },
  hours: {
    title: 'Horaires',
    today: 'Aujourd’hui, de {{first}} à {{last}} environ',
    noServiceToday: 'Aucun départ aujourd’hui sur les lignes affichées',
    noService: 'Cette ligne ne s’arrête pas ici ce jour-là',
    allNight: 'Jour et nuit',
    towards: 'Direction',
    columns: 'Premier – dernier',
    span: '{{first}} – {{last}}',
    spanLabel: '{{line}}, direction {{destination}} : {{hours}}',
    spokenSpan: 'premier vers {{first}}, dernier vers {{last}}',
    note: 'Horaires habituels à l’heure de Paris, arrondis à 5 minutes. Les jours fériés suivent ceux du dimanche. Des travaux peuvent écourter le service.',
  },
  dayTypes: { weekday: 'Lun–jeu', friday: 'Ven', saturday: 'Sam', sunday: 'Dim' },
  exits: {
    title: 'Sorties',
    count_one: '{{count}} sortie',
    count_other: '{{count}} sorties',
    exit_only: 'sortie uniquement',
    entrance_only: 'entrée uniquement',
  },
  accessibility: {
    title: 'Accessibilité',
    varies: 'Selon la ligne',
    step_free: 'Aucune marche de la rue jusqu’à la rame.',
    staff_help: 'Demandez la rampe d’accès à un agent.',
    booking: 'Réservez l’assistance auprès d’Assist’enGare.',
    not_accessible: 'Pas d’accès confirmé en fauteuil roulant.',
  },
  access: {
    step_free: 'Accessible en autonomie',
    staff_help: 'Avec l’aide d’un agent',
    booking: 'Sur réservation',
    not_accessible: 'Non accessible',
  },
  linkedStations: 'Correspondances par couloir',
  sights: { title: 'À voir à proximité', subtitle: '{{category}} · {{duration}} à pied' },
  line: {
    stationCount_one: '{{count}} station',
    stationCount_other: '{{count}} stations',
    terminus: 'Terminus',
    junction: 'Embranchement',
    oneWay: 'Uniquement vers {{terminus}}',
    connections: 'Correspondances : {{lines}}',
    stationHint: 'Affiche cette station sur la carte',
  },
};
