/** Abbreviations of French street maps. */
const STREET_TYPE_ABBREVIATIONS: Record<string, string> = {
  Allée: 'All.',
  Avenue: 'Av.',
  Boulevard: 'Bd',
  Chemin: 'Ch.',
  Impasse: 'Imp.',
  Passage: 'Pass.',
  Place: 'Pl.',
  Promenade: 'Prom.',
  Route: 'Rte',
  Rue: 'R.',
  Square: 'Sq.',
};

const TITLE_ABBREVIATIONS: Record<string, string> = {
  Commandant: 'Cdt',
  Docteur: 'Dr',
  Faubourg: 'Fg',
  Général: 'Gén.',
  Lieutenant: 'Lt',
  Maréchal: 'Mal',
  Président: 'Pdt',
  Professeur: 'Pr',
  Saint: 'St',
  Sainte: 'Ste',
};

/** "Rue", and the preposition that follows it. */
const RUE_PREFIX = /^R\. (de la |de l’|des |du |de |d’)?/;

/**
 * Lists the ways to write a street's name, longest first. Only "Rue" is ever dropped, so a bare
 * name on the map is always a rue: "Rue de la Paix", "R. de la Paix", "Paix".
 */
export function listNameVariants(name: string, allowsBareName: boolean): string[] {
  const fullName = name.replaceAll("'", '’');
  const shortName = fullName
    .replace(/^\p{L}+(?= )/u, (word) => STREET_TYPE_ABBREVIATIONS[word] ?? word)
    .replace(/\p{Lu}\p{L}+(?=[ -])/gu, (word) => TITLE_ABBREVIATIONS[word] ?? word);
  const bareName = allowsBareName ? shortName.replace(RUE_PREFIX, '') : shortName;
  return [...new Set([fullName, shortName, bareName])];
}
