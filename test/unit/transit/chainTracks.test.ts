import { chainTracks } from '@/services/transit/chainTracks';
import { listLineTracks } from '@/services/transit/tracks';

import { getLineByName } from '../../support/network';

const forkedLineTracks = listLineTracks(getLineByName('13').id);
const chains = chainTracks(forkedLineTracks);

test('a forked line gives a trunk and a branch', () => {
  expect(chains).toHaveLength(2);
});

test('each track is in one chain', () => {
  expect(chains.flat()).toHaveLength(forkedLineTracks.length);
});

test('each track of a chain starts where the previous one ends', () => {
  for (const chain of chains) {
    expect(chain.slice(1).map((track) => track.fromStationId)).toEqual(
      chain.slice(0, -1).map((track) => track.toStationId),
    );
  }
});
