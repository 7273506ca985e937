/**
 * A small GTFS feed. Line M runs east through stations A, B, C and D, with an express from A to D.
 * Line T runs north from C to E. A bus line, which the build must ignore, has a malformed time.
 */
import { strToU8, zipSync } from 'fflate';
import { writeFileSync } from 'node:fs';

export type FeedTables = Record<string, string>;

export const FEED_DATE = '2026-12-10';

export const FEED_TABLES: FeedTables = {
  'routes.txt': `route_id,route_color,route_text_color
M,ffbe00,000000
T,0055C8,FFFFFF
bus,,
`,
  'stops.txt': `stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station
A,Gare d’Alpha,48.85,2.30,1,
B,Bravo,48.8503,2.31,1,
C,Charlie,48.85,2.32,1,
D,Delta,48.85,2.33,1,
E,Echo,48.86,2.32,1,
A1,Alpha,48.85,2.30,0,A
B1,Bravo,48.85,2.31,0,B
C1,Charlie,48.85,2.32,0,C
C2,Charlie Nord,48.85,2.32,0,C
D1,Delta,48.85,2.33,0,D
E1,Echo,48.86,2.32,0,E
`,
  'calendar.txt': `service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date
thursday,0,0,0,1,0,0,0,20261201,20261231
friday,0,0,0,0,1,0,0,20261201,20261231
cancelled,1,1,1,1,1,1,1,20261201,20261231
`,
  'calendar_dates.txt': `service_id,date,exception_type
cancelled,20261210,2
added,20261210,1
`,
  'trips.txt': `route_id,service_id,trip_id,direction_id,shape_id
M,thursday,east,0,eastward
M,thursday,west,1,
M,added,express,0,eastward
M,cancelled,cancelled,0,eastward
M,friday,night,0,eastward
T,thursday,north,0,
T,thursday,south,1,
bus,thursday,bus,0,
`,
  'stop_times.txt': `trip_id,arrival_time,departure_time,stop_id,stop_sequence
east,10:00:00,10:00:00,A1,0
east,10:02:00,10:03:00,B1,1
east,10:05:00,10:05:00,C1,2
east,10:07:00,10:07:00,D1,3
west,11:06:00,11:06:00,A1,30
west,11:04:00,11:04:00,B1,20
west,11:02:00,11:02:00,C1,10
west,11:00:00,11:00:00,D1,5
express,12:00:00,12:00:00,A1,0
express,12:04:00,12:04:00,D1,1
cancelled,13:00:00,13:00:00,A1,0
cancelled,13:03:00,13:03:00,C1,1
night,00:20:00,00:20:00,A1,0
night,00:29:00,00:29:00,B1,1
north,10:30:00,10:30:00,C2,0
north,10:31:00,10:32:00,C2,1
north,10:35:00,10:35:00,E1,2
south,11:30:00,11:30:00,E1,0
south,11:33:00,11:33:00,C2,1
bus,noon,noon,X,0
`,
  // Points 2 to 4 are an out-and-back detour between C and D.
  'shapes.txt': `shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence
eastward,48.85,2.30,1
eastward,48.85,2.325,2
eastward,48.845,2.327,3
eastward,48.85,2.325,4
eastward,48.85,2.33,5
`,
  'transfers.txt': `from_stop_id,to_stop_id,transfer_type,min_transfer_time
C1,C2,2,150
D1,E1,2,600
`,
};

/** Returns the tables with the first occurrence of `oldText` replaced in one file. */
export function editFeedTable(fileName: string, oldText: string, newText: string): FeedTables {
  return { ...FEED_TABLES, [fileName]: FEED_TABLES[fileName].replace(oldText, newText) };
}

export function writeFeedZip(feedPath: string, tables: FeedTables): void {
  const entries = Object.entries(tables).map(([fileName, text]) => [fileName, strToU8(text)]);
  writeFileSync(feedPath, zipSync(Object.fromEntries(entries)));
}
