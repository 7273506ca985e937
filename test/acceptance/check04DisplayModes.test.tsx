import { screen } from '@testing-library/react-native';

import { pressButton, restartApp } from '../support/launchApp';
import { countMarkers, getStreetMapProps, launchMap } from '../support/mapScreen';
import { loadStreetMap } from '../support/streetMap';

function readMapContent() {
  return {
    hasModeSymbols: countMarkers('mode') > 0,
    hasLines: getStreetMapProps()?.scene.polylines.length > 0 && countMarkers('interchange') > 0,
    hasDiagram: screen.queryByTestId('diagram-viewport') !== null,
  };
}

test.each([
  ['Street', 'Metro Diagram', { hasModeSymbols: true, hasLines: false, hasDiagram: false }],
  ['Street+Metro', 'Street', { hasModeSymbols: false, hasLines: true, hasDiagram: false }],
  ['Metro Diagram', 'Street', { hasModeSymbols: false, hasLines: false, hasDiagram: true }],
])('%s renders, and is still the mode after a restart', async (mode, previousMode, expected) => {
  const services = await launchMap();
  await pressButton(previousMode);

  await pressButton(mode);
  await loadStreetMap();
  expect(readMapContent()).toEqual(expected);

  await restartApp(services);
  await loadStreetMap();
  expect(readMapContent()).toEqual(expected);
});
