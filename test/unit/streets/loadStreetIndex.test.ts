import { searchStreets } from '@/services/streets/searchStreets';

const mockLoadStreets = jest.fn(() => jest.requireActual('@assets/data/streets.json'));
jest.mock('@assets/data/streets.json', () => mockLoadStreets());

test('the index loads at the first search, not at import', async () => {
  await new Promise((resolve) => setTimeout(resolve, 0));
  expect(mockLoadStreets).not.toHaveBeenCalled();

  await searchStreets('rivoli');
  expect(mockLoadStreets).toHaveBeenCalledTimes(1);
});
