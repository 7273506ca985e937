import { computeSum } from '@/utils/computeSum';

export function computeMean(values: readonly number[]): number {
  return computeSum(values) / values.length;
}

/** Returns the nearest-rank percentile of `values`. `percent` is 0-100. */
export function computePercentile(values: readonly number[], percent: number): number {
  if (values.length === 0) throw new Error('value count must be at least 1, received 0');
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.max(0, Math.ceil((percent * values.length) / 100) - 1)];
}

export function roundToDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}
