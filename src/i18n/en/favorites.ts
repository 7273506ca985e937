export const favorites = {
  empty: 'No favorites yet. Tap the star on any place.',
  findPlace: 'Find a place',
  edit: 'Edit',
  done: 'Done',
  rename: 'Rename',
  delete: 'Delete',
  renameNamed: 'Rename {{name}}',
  deleteNamed: 'Delete {{name}}',
  deleted: 'Deleted “{{name}}”',
  undo: 'Undo',
  renameDialog: {
    title: 'Rename favorite',
    field: 'Name',
    save: 'Save',
    empty: 'Enter a name.',
    tooLong: 'Use {{max}} characters or fewer.',
  },
} as const;
