import { computeSum } from '@/utils/computeSum';

export function computeMean(values: readonly number[]): number {
  return computeSum(values) / values.length;
}

export function roundToDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}
