import type { settings as english } from '../en/settings';
import type { Translation } from '../Translation';

export const settings: Translation<typeof english> = {
  title: 'Réglages',
  displayMode: {
    title: 'Affichage par défaut',
    street: 'Rues',
    street_metro: 'Rues+Métro',
    diagram: 'Plan du métro',
  },
  theme: { title: 'Thème', system: 'Système', light: 'Clair', dark: 'Sombre' },
  language: { title: 'Langue', system: 'Automatique', en: 'English', fr: 'Français' },
  recentSearches: {
    title: 'Historique',
    clear: 'Effacer les recherches récentes',
    count_zero: 'Aucune recherche récente',
    count_one: '{{count}} adresse',
    count_other: '{{count}} adresses',
    confirmTitle: 'Effacer les recherches récentes\u00A0?',
    confirmMessage: 'Vos favoris sont conservés.',
  },
  about: {
    title: 'À propos',
    tagline: 'Le métro de Paris, hors ligne',
    version: 'Version',
    timetable: 'Horaires du',
    date: '{{date, datetime}}',
    footer:
      'Cette application est indépendante de la RATP, de la SNCF et d’Île-de-France Mobilités. Ni compte ni pistage\u00A0: vos lieux restent sur ce téléphone.',
  },
  credits: {
    title: 'Données et crédits',
    timetable: 'Lignes et horaires',
    stationData: 'Tracé du plan, placement et accessibilité',
    map: 'Carte et voies',
    addresses: 'Adresses',
    boundaries: 'Arrondissements et communes',
    pois: 'Lieux d’intérêt',
    artwork: 'Police et icônes',
  },
};
