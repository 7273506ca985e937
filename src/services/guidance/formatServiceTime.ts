/** Formats a minute of a service day on the 24-hour clock of the station signs: 1460 is "00:20". */
export function formatServiceTime(minute: number): string {
  return [Math.floor(minute / 60) % 24, minute % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
