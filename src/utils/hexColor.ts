/** Returns the channels of a #RRGGBB color, each 0-255. */
export function parseColor(colorHex: string): number[] {
  return [1, 3, 5].map((index) => parseInt(colorHex.slice(index, index + 2), 16));
}

export function formatColor(channels: number[]): string {
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`.toUpperCase();
}
