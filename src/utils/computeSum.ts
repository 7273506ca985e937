export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
