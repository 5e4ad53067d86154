import isEqual from "fast-deep-equal";

/** Returns the properties of `changes` that are not deeply equal to those of `current`. */
export function pickDifferences<Value extends object>(
  current: Value,
  changes: Partial<Value>,
): Partial<Value> {
  const differences: Partial<Value> = {};
  for (const key in changes) {
    if (!isEqual(current[key], changes[key])) differences[key] = changes[key];
  }
  return differences;
}

/** An equal property keeps its identity, and so does `current` when no property differs. */
export function mergeChanges<Value extends object>(current: Value, changes: Partial<Value>): Value {
  const differences = pickDifferences(current, changes);
  return Object.keys(differences).length === 0 ? current : { ...current, ...differences };
}
