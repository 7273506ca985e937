import { screen, within } from '@testing-library/react-native';
import { launchApp } from '../support/launchApp';
import { findRoute } from '../support/routePlanner';

function getRideBadge(lineName: string) {
  const ride = screen.getByLabelText(new RegExp(`take ${lineName} towards`));
  return within(ride).getByLabelText(lineName);
}

beforeEach(async () => {
  await launchApp();
  await findRoute('Montsouris', 'Vincennes');
});

test('the route has a tram leg in the color of T3a', () => {
  expect(getRideBadge('Tram T3a')).toHaveStyle({ borderColor: '#FF5A00' });
});

test('the route has an RER leg in the color of RER A', () => {
  expect(getRideBadge('RER A')).toHaveStyle({ backgroundColor: '#FF1400' });
});
