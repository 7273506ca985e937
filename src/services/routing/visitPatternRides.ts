/**
 * Calls `visit` once per station that a pattern reaches from `fromStationId`, with the indexes of
 * the two calls in `stationIds`. A loop calls at a station twice: the ride then starts at the last
 * call before its exit, and ends at the first call after that.
 */
export function visitPatternRides(
  stationIds: readonly string[],
  fromStationId: string,
  visit: (boardingIndex: number, exitIndex: number) => void,
): void {
  let boardingIndex = stationIds.indexOf(fromStationId);
  if (boardingIndex < 0) return;
  for (let exitIndex = boardingIndex + 1; exitIndex < stationIds.length; exitIndex += 1) {
    const stationId = stationIds[exitIndex];
    if (stationId === fromStationId) boardingIndex = exitIndex;
    else if (stationIds.indexOf(stationId, boardingIndex) === exitIndex) {
      visit(boardingIndex, exitIndex);
    }
  }
}
