/** Returns a copy of `values` that holds `value` once when `isMember`, and otherwise not at all. */
export function setMembership<Value>(
  values: readonly Value[],
  value: Value,
  isMember: boolean,
): Value[] {
  const otherValues = values.filter((other) => other !== value);
  return isMember ? [...otherValues, value] : otherValues;
}
