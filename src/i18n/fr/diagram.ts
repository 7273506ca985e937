import type { diagram as englishDiagram } from '../en/diagram';
import type { Translation } from '../Translation';

export const diagram: Translation<typeof englishDiagram> = {
  description:
    'Plan des lignes de métro, RER, train et tramway. Utilisez la recherche pour choisir une station.',
  legend: {
    title: 'Légende',
    metro: 'Métro',
    rer: 'RER',
    train: 'Train',
    tram: 'Tramway',
    shuttle: 'Navette, funiculaire, câble',
    interchange: 'Correspondance',
    connector: 'Liaison à pied',
    terminus: 'Ligne et terminus',
    oneWay: 'Sens unique',
    airport: 'Aéroport',
  },
};
