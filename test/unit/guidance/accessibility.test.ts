import { getPlatformAccess } from '@/services/guidance/accessibility';

import { getLineByName, getStationByName } from '../../support/network';

test.each([
  ['Gare de Lyon', '14', 'step_free'],
  ['Gare de Lyon', '1', 'not_accessible'],
  ['Gare de Lyon', 'A', 'staff_help'],
  ['Gare de Lyon', 'D', 'booking'],
  ['Châtelet - Les Halles', 'B', 'staff_help'],
  ['Châtelet - Les Halles', 'D', 'not_accessible'],
  ['Saint-Michel - Notre-Dame', 'B', 'staff_help'],
  ['Saint-Michel - Notre-Dame', 'C', 'not_accessible'],
  ['Val de Fontenay', 'A', 'staff_help'],
  ['Val de Fontenay', 'E', 'not_accessible'],
  ['Saint-Denis', 'H', 'step_free'],
  ['Saint-Denis', 'D', 'booking'],
  ['Houilles - Carrières-sur-Seine', 'A', 'staff_help'],
  ['Houilles - Carrières-sur-Seine', 'J', 'booking'],
  ['Montsouris', 'T3a', 'step_free'],
  // Only one of its two platforms is accessible.
  ['Porte de Saint-Ouen', '13', 'not_accessible'],
])('%s on line %s is %s', (stationName, shortName, expectedAccess) => {
  const { id: stationId } = getStationByName(stationName);
  expect(getPlatformAccess(stationId, getLineByName(shortName).id)).toBe(expectedAccess);
});
