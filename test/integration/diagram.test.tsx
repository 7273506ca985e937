import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native-svg';

import type { PagePoint } from '@/models/diagram';
import { getDiagramStation } from '@/services/diagram/diagramData';
import { getPagePoint, getPageScale, unprojectToPage } from '@/services/diagram/pageGeometry';

import { pressButton } from '../support/launchApp';
import { getPlaceSheet, launchMap } from '../support/mapScreen';
import { getStationByName } from '../support/network';
import { findRoute } from '../support/routePlanner';
import { selectSearchResult } from '../support/search';
import { getTileViewport, performGesture, waitForCamera } from '../support/streetMap';

const locateStation = (name: string) => getPagePoint(getStationByName(name));

function toScreenPoint({ x, y }: PagePoint) {
  const { camera, size } = getTileViewport('diagram');
  const center = unprojectToPage(camera);
  const scale = getPageScale(camera.zoom);
  return {
    x: size.width / 2 + (x - center.x) * scale,
    y: size.height / 2 + (y - center.y) * scale,
  };
}

async function showDiagram() {
  await pressButton('Metro Diagram');
  await waitForCamera();
}

async function launchDiagram() {
  await launchMap();
  await showDiagram();
}

const tapDiagram = (point: PagePoint) => performGesture('diagram-tap', [toScreenPoint(point)]);

function listDrawnNames(testId: 'diagram-name' | 'diagram-selected-name') {
  return screen
    .queryAllByTestId(testId, { includeHiddenElements: true })
    .map((name) =>
      [...new Set(name.findAllByType(Text).map(({ props }) => props.children))].join(' '),
    );
}

test('the diagram opens on central Paris, at a zoom that names every station', async () => {
  await launchDiagram();

  const { camera, size } = getTileViewport('diagram');
  expect(camera.zoom).toBe(4);
  expect(toScreenPoint(locateStation('Opéra')).x).toBeGreaterThan(0);
  expect(toScreenPoint(locateStation('Châtelet')).x).toBeLessThan(size.width);
});

test.each([
  ['its symbol', locateStation('Pyramides')],
  ['its name', getDiagramStation(getStationByName('Pyramides').id).labelsByLevel[4].rows[0].end],
])('a tap on %s opens the Place Sheet of a station and highlights it', async (_, point) => {
  await launchDiagram();

  await tapDiagram(point);

  expect(getPlaceSheet().getByText('Pyramides')).toBeOnTheScreen();
  expect(listDrawnNames('diagram-selected-name')).toEqual(['Pyramides']);
});

test('a tap away from every station clears the selection', async () => {
  await launchDiagram();
  await tapDiagram(locateStation('Liège'));

  const { x, y } = locateStation('Liège');
  await tapDiagram({ x: x - 22, y: y - 15 });

  expect(screen.queryByTestId('place-sheet')).toBeNull();
  expect(listDrawnNames('diagram-selected-name')).toEqual([]);
});

test.each([
  ['Juvisy', 'Juvisy'],
  ['Eiffel Tower', 'Champ de Mars - Tour Eiffel'],
])('selecting %s in Search centers %s above the sheet', async (query, expectedName) => {
  await launchDiagram();

  await pressButton('Search');
  await selectSearchResult(query);
  await waitForCamera();

  const { size } = getTileViewport('diagram');
  const { x, y } = toScreenPoint(locateStation(expectedName));
  expect(x).toBeCloseTo(size.width / 2);
  expect(y).toBeGreaterThan(size.height / 5);
  expect(y).toBeLessThan(size.height / 2);
});

test('a route is drawn again after a change of display mode', async () => {
  await launchDiagram();
  await findRoute('Tuileries', 'Solférino');
  await pressButton('Show on map');

  await pressButton('Street');
  await showDiagram();

  expect(listDrawnNames('diagram-name').sort()).toEqual([
    'Assemblée Nationale',
    'Concorde',
    'Solférino',
    'Tuileries',
  ]);
});

test('the zoom buttons stop at the deepest tile level', async () => {
  await launchDiagram();

  for (let pressCount = 0; pressCount < 2; pressCount += 1) {
    await pressButton('Zoom in');
    await waitForCamera();
  }

  expect(getTileViewport('diagram').camera.zoom).toBe(5);
});

test('two quick taps on a zoom button add up', async () => {
  await launchDiagram();

  fireEvent.press(screen.getByRole('button', { name: 'Zoom out' }));
  fireEvent.press(screen.getByRole('button', { name: 'Zoom out' }));
  await waitForCamera();

  expect(getTileViewport('diagram').camera.zoom).toBe(2);
});
