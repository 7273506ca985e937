/** Throws `<label> "<value>" is duplicated` for the first repeated element of `values`. */
export function assertUnique(values: readonly string[], label: string): void {
  const duplicate = values.find((value, index) => values.indexOf(value) !== index);
  if (duplicate !== undefined) throw new Error(`${label} "${duplicate}" is duplicated`);
}
