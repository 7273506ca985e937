import type { favorites as english } from '../en/favorites';
import type { Translation } from '../Translation';

export const favorites: Translation<typeof english> = {
  empty: 'Aucun favori pour l’instant. Touchez l’étoile d’un lieu.',
  findPlace: 'Chercher un lieu',
  edit: 'Modifier',
  done: 'Terminé',
  rename: 'Renommer',
  delete: 'Supprimer',
  renameNamed: 'Renommer {{name}}',
  deleteNamed: 'Supprimer {{name}}',
  deleted_one: '«\u00A0{{name}}\u00A0» supprimé',
  deleted_other: '{{count}} favoris supprimés',
  undo: 'Annuler',
  renameDialog: {
    title: 'Renommer le favori',
    field: 'Nom',
    save: 'Enregistrer',
    empty: 'Saisissez un nom.',
    tooLong: '{{max}} caractères au maximum.',
  },
};
