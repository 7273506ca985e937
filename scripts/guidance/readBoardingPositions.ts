/** Reads positionnement-dans-la-rame.csv and joins its ids to GTFS stops. */
import { z } from 'zod';

import type { BoardingPosition } from '@/models/guidance';

import { readCsvFile } from '../common/readCsvFile';
import { idField } from '../gtfs/fields';
import type { FeedStop } from '../gtfs/readStops';

/** The part of a train that stops nearest the way to `target`, an exit or another platform. */
export interface PositionRecord {
  lineId: string;
  stopId: string;
  /** The publisher's id of one track. A GTFS stop of the RER groups those of both directions. */
  trackId: string;
  target: FeedStop;
  targetTrackId: string;
  position: BoardingPosition;
  isByElevator: boolean;
}

const POSITION_BY_LABEL: Record<string, BoardingPosition> = {
  Avant: 'front',
  Milieu: 'middle',
  Arrière: 'rear',
};

const positionSchema = z.object({
  from_id: idField,
  line_id: idField,
  to_type: z.enum(['stop_point', 'access_point']),
  to_id: idField,
  position_average: z.enum(Object.keys(POSITION_BY_LABEL)),
  equipment_type: z.string(),
});

const idMapSchema = z.object({ position_id: idField, gtfs_stop_id: z.string() });

/** Skips rows about stops that the feed lacks, and those with a car number in place of a label. */
export async function readBoardingPositions(
  positionsPath: string,
  idMapPath: string,
  stopsById: Map<string, FeedStop>,
): Promise<PositionRecord[]> {
  const idRows = await readCsvFile(idMapPath, idMapSchema);
  const stopByTrackId = new Map(
    idRows.map((row) => [row.position_id, stopsById.get(row.gtfs_stop_id)]),
  );
  const rows = await readCsvFile(positionsPath, positionSchema, {
    delimiter: ';',
    filter: (record) => !/^\d+$/.test(record.position_average),
  });
  const records = rows.flatMap((row) => {
    const stop = stopByTrackId.get(row.from_id);
    const target =
      row.to_type === 'access_point'
        ? stopsById.get(`IDFM:StopPlaceEntrance:${row.to_id}`)
        : stopByTrackId.get(row.to_id);
    if (stop === undefined || target === undefined) return [];
    return {
      lineId: `IDFM:${row.line_id}`,
      stopId: stop.id,
      trackId: row.from_id,
      target,
      targetTrackId: row.to_id,
      position: POSITION_BY_LABEL[row.position_average],
      isByElevator: row.equipment_type === 'Ascenseur',
    };
  });
  if (records.length === 0) {
    throw new Error(`${positionsPath}: no row joins a stop of the feed through ${idMapPath}`);
  }
  return records;
}
