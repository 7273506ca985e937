import type { Coordinate } from './geo';

/** `train` is Transilien. `shuttle` is CDGVAL, Orlyval, the funicular and the cable car. */
export const TRANSIT_MODES = ['metro', 'rer', 'train', 'tram', 'shuttle'] as const;

export type TransitMode = (typeof TRANSIT_MODES)[number];

export interface Station extends Coordinate {
  /** GTFS parent station id. */
  id: string;
  /** The name on the platform signs. */
  name: string;
  /** Other names that the feed gives to the station or its platforms. */
  aliases: string[];
  /** The arrondissement ("Paris 4e") or the town. */
  locality: string;
  /** In display order: metro, RER, train, tram, shuttle. */
  modes: TransitMode[];
  /** In display order. */
  lineIds: string[];
  /** True inside the 20 arrondissements. */
  isCityCenter: boolean;
  /** False for the funicular's stops, which are never offered as a place's nearest station. */
  isAccessStation: boolean;
  /** Departures on a weekday, all lines together. Ranks search results and map labels. */
  dailyDepartureCount: number;
  diagramX: number;
  diagramY: number;
}

/** The stations that a group of trains calls at, on a weekday between 10:00 and 16:00. */
export interface ServicePattern {
  stationIds: string[];
  trainsPerHour: number;
  /** Mean time of each call, counted from the first departure. */
  arrivalSeconds: number[];
  departureSeconds: number[];
  /** On a loop, the index of the signed terminus through which riders stay on board. */
  loopTerminusIndex: number | null;
}

export interface Line {
  /** GTFS route id. */
  id: string;
  /** As signed: "1", "7bis", "B", "T3a", "CDGVAL". */
  shortName: string;
  mode: TransitMode;
  colorHex: string;
  textColorHex: string;
  /** One ordered list of station ids per branch, terminus to terminus, no station skipped. */
  stationSequence: string[][];
  terminusNames: string[];
  patterns: ServicePattern[];
}

/** A directed hop between consecutive calls of a train. */
export interface Edge {
  fromStationId: string;
  toStationId: string;
  lineId: string;
  minutes: number;
  /** The stations that an express runs through without calling, in travel order. */
  passedStationIds: string[];
}

/** The walk between two platforms. `toStationId` differs from `stationId` for linked stations. */
export interface Transfer {
  stationId: string;
  toStationId: string;
  fromLineId: string;
  toLineId: string;
  minutes: number;
}

/** The rails between two physically adjacent stations of a line. */
export interface Track {
  lineId: string;
  fromStationId: string;
  toStationId: string;
  /** Ends at the line's own platforms, which in an interchange are off the station's position. */
  coordinates: Coordinate[];
}

export interface NetworkMetadata {
  /** The weekday whose timetable was compiled, as YYYY-MM-DD. */
  serviceDate: string;
}
