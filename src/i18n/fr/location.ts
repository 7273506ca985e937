import type { location as englishLocation } from '../en/location';
import type { Translation } from '../Translation';

export const location: Translation<typeof englishLocation> = {
  locate: 'Afficher ma position',
  locating: 'Localisation en cours…',
  nearStation: 'Près de la station {{station}}',
  openSettings: 'Ouvrir les réglages',
  settingsFailed: 'Impossible d’ouvrir les réglages. Ouvrez-les depuis l’écran d’accueil.',
  notNow: 'Plus tard',
  denied: {
    title: 'L’accès à la position est refusé',
    message:
      'Strapontin utilise votre position uniquement pour vous situer sur la carte et trouver la station la plus proche. Autorisez-la dans les réglages, ou choisissez vous-même une station.',
  },
  services_off: {
    title: 'La localisation est désactivée',
    message:
      'Activez la localisation dans les réglages du téléphone, ou choisissez vous-même une station.',
  },
  unavailable: {
    title: 'Position indisponible',
    message:
      'Le signal passe mal sous terre. Réessayez à l’extérieur, ou choisissez vous-même une station.',
  },
  outside_paris: {
    title: 'Vous semblez être hors de Paris',
    message: 'La station la plus proche est {{station}}, à {{distance}}.',
    accept: 'Choisir la station',
  },
};
