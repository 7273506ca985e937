import { prepareRouting } from '@/services/routing/prepareRouting';

import { findBestRoute } from '../../support/routes';

it('plans the same route during the background build as after it', async () => {
  const preparation = prepareRouting();
  const earlyRoute = findBestRoute('Abbesses', 'Bastille');
  await preparation;

  expect(earlyRoute.transfers).toBe(1);
  expect(findBestRoute('Abbesses', 'Bastille')).toEqual(earlyRoute);
});
