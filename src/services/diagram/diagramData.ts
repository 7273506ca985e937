import {
  DIAGRAM_DETAIL_LEVEL,
  type DiagramLabel,
  type DiagramStation,
  type DiagramTrack,
} from '@/models/diagram';
import { getTileLevel } from '@/services/tiles/visibleTiles';
import { createLazyGetter } from '@/utils/createLazyGetter';

const LABEL_LEVELS = { minZoom: 1, maxZoom: DIAGRAM_DETAIL_LEVEL };

export const listDiagramStations = createLazyGetter(
  () => require('@assets/data/diagramStations.json') as DiagramStation[],
);

export const listDiagramTracks = createLazyGetter(
  () => require('@assets/data/diagramTracks.json') as DiagramTrack[],
);

const getStationsById = createLazyGetter(
  () => new Map(listDiagramStations().map((station) => [station.id, station])),
);

export function getDiagramStation(stationId: string): DiagramStation {
  const station = getStationsById().get(stationId);
  if (!station) throw new Error(`station "${stationId}" is not on the diagram: run data:diagram`);
  return station;
}

/** Returns the station's name as the tiles show it at a camera zoom, if they do. */
export function findPrintedLabel(station: DiagramStation, zoom: number): DiagramLabel | undefined {
  return station.labelsByLevel[getTileLevel(zoom, LABEL_LEVELS)];
}
