/** Publishers and licenses are proper names, shown as they are in every language. */
export const CREDITS = [
  { subject: 'timetable', attribution: 'Île-de-France Mobilités (Licence Mobilités)' },
  { subject: 'stationData', attribution: 'Île-de-France Mobilités (Licence Ouverte 2.0)' },
  { subject: 'map', attribution: '© OpenMapTiles © OpenStreetMap contributors (ODbL)' },
  { subject: 'addresses', attribution: 'Base Adresse Nationale (Licence Ouverte 2.0)' },
  { subject: 'boundaries', attribution: 'Ville de Paris (ODbL); IGN, INSEE (Licence Ouverte)' },
  {
    subject: 'pois',
    attribution:
      'OpenStreetMap, Ville de Paris (ODbL); Wikidata (CC0); DATAtourisme, Région Île-de-France, Muséofile (Licence Ouverte)',
  },
  { subject: 'artwork', attribution: 'Inter (SIL Open Font License 1.1); Ionicons (MIT)' },
] as const;
