import { screen } from '@testing-library/react-native';
import { launchApp } from '../support/launchApp';
import { findRoute } from '../support/routePlanner';
import { createTestServices } from '../support/testServices';

beforeEach(async () => {
  await launchApp(createTestServices({ isOnline: false }));
  await findRoute('Abbesses', 'Bastille');
});

test('a route found offline on a fresh install shows its minutes and its transfer count', () => {
  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/^2[3-7] min.*1 transfer/);
});

test('the route shows two rides and the transfer between them', () => {
  expect(
    screen.getByLabelText(/^At Abbesses, take Metro 12 towards Mairie d.Issy/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Change at Concorde, \d min walk, \d min wait/)).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/^At Concorde, take Metro 1 .* get off at Bastille, 7 stops/),
  ).toBeOnTheScreen();
});
