import { getLineColor } from '@/services/map/lineColors';

import { getLineByName } from '../../support/network';

const listChannels = (colorHex: string) => [...Buffer.from(colorHex.slice(1), 'hex')];

test('a bright line keeps its published color on the dark map', () => {
  const line = getLineByName('1');

  expect(getLineColor(line, 'dark')).toBe(line.colorHex);
});

test('a dark line is lighter in every channel on the dark map', () => {
  const line = getLineByName('14');
  const publishedChannels = listChannels(line.colorHex);

  listChannels(getLineColor(line, 'dark')).forEach((channel, index) =>
    expect(channel).toBeGreaterThan(publishedChannels[index]),
  );
});
