import type { Track } from '@/models/transit';
import { computeDistanceMeters } from '@/services/geo/distance';
import { getLine, listLines } from '@/services/transit/lines';
import { getStation } from '@/services/transit/stations';
import { listRideTracks, listTracks } from '@/services/transit/tracks';

import { computeLengthMeters, computeTurnDegrees } from '../../../scripts/network/polyline';
import { getLineByName, getStationByName } from '../../support/network';

function listTrackNames(predicate: (track: Track) => boolean): string[] {
  return listTracks()
    .filter(predicate)
    .map(
      ({ lineId, fromStationId }) =>
        `${getLine(lineId).shortName} ${getStation(fromStationId).name}`,
    );
}

describe('the tracks', () => {
  it('form a tree on every line without a real loop', () => {
    const cycleCounts = listLines().map(({ id, shortName, stationSequence }) => {
      const trackCount = listTracks().filter((track) => track.lineId === id).length;
      return [shortName, trackCount - new Set(stationSequence.flat()).size + 1];
    });
    expect(Object.fromEntries(cycleCounts.filter(([, count]) => count !== 0))).toEqual({
      '7bis': 1,
      '10': 2,
      D: 2,
      H: 2,
      J: 1,
      R: 1,
    });
  });

  it('end on their stations, or within 700 m in an interchange', () => {
    const isDetached = ({ fromStationId, toStationId, coordinates }: Track) =>
      [fromStationId, toStationId].map(getStation).some((station, endIndex) => {
        const maxMeters = station.lineIds.length === 1 ? 0 : 700;
        return computeDistanceMeters(station, coordinates.at(-endIndex)!) > maxMeters;
      });
    expect(listTrackNames(isDetached)).toEqual([]);
  });

  it('never turn back', () => {
    const hasSpike = ({ coordinates }: Track) =>
      coordinates
        .slice(2)
        .some(
          (point, index) =>
            computeTurnDegrees(coordinates[index], coordinates[index + 1], point) > 90,
        );
    expect(listTrackNames(hasSpike)).toEqual([]);
  });

  it('are under twice as long as the straight line, except the loop of line 10', () => {
    const hasDetour = ({ coordinates }: Track) =>
      computeLengthMeters(coordinates) >
      2 * computeDistanceMeters(coordinates[0], coordinates.at(-1)!);
    expect(listTrackNames(hasDetour)).toEqual(["10 Porte d'Auteuil"]);
  });
});

describe('listRideTracks', () => {
  it('runs through the stations that an express skips', () => {
    const stationIds = ['Aulnay-sous-Bois', 'CDG Terminal 3'].map(
      (name) => getStationByName(name).id,
    );
    const tracks = listRideTracks({ lineId: getLineByName('B').id, stationIds });
    expect(tracks.map((track) => getStation(track.toStationId).name)).toEqual([
      'Sevran - Beaudottes',
      'Villepinte',
      'Parc des Expositions',
      'Aéroport CDG 1 (Terminal 3)',
    ]);
  });

  it('gives every pattern an unbroken polyline', () => {
    for (const { id, patterns } of listLines()) {
      for (const { stationIds } of patterns) {
        const polylines = listRideTracks({ lineId: id, stationIds }).map(
          (track) => track.coordinates,
        );
        const starts = polylines.slice(1).map((polyline) => polyline[0]);
        expect(starts).toEqual(polylines.slice(0, -1).map((polyline) => polyline.at(-1)));
      }
    }
  });
});
