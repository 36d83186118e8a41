import { cloneDeep, isEqual, pickBy } from 'es-toolkit';
import { get, set } from 'es-toolkit/compat';

interface Versions<Item> {
  /** The version that both edits started from. */
  base: Item;
  local: Item;
  remote: Item;
}

export interface MergeResult<Item> {
  /** The remote version with every local change applied, conflicting ones included. */
  merged: Item;
  /** The paths that both sides changed, to different values. */
  conflictPaths: string[];
}

export function getValueAt(record: object, path: string): unknown {
  return get(record, path);
}

/** Returns the top-level fields of `edited` that differ from `base`. */
export function pickChanges<Item extends object>(base: Item, edited: Item): Partial<Item> {
  return pickBy(edited, (value, name) => !isEqual(value, getValueAt(base, name)));
}

/**
 * Merges two edits of one record, field by field. A field that has entries in `nestedPaths`, such
 * as `plan.0` and `plan.1`, is merged at those paths instead of as a whole.
 */
export function mergeEdits<Item extends object>(
  { base, local, remote }: Versions<Item>,
  nestedPaths: readonly string[] = [],
): MergeResult<Item> {
  const changedPaths = Object.keys(local)
    .flatMap((name) => {
      const childPaths = nestedPaths.filter((path) => path.startsWith(`${name}.`));
      return childPaths.length > 0 ? childPaths : [name];
    })
    .filter((path) => differsAt(path, base, local));

  const merged = cloneDeep(remote);
  for (const path of changedPaths) set(merged, path, getValueAt(local, path));

  const conflictPaths = changedPaths.filter(
    (path) => differsAt(path, base, remote) && differsAt(path, local, remote),
  );
  return { merged, conflictPaths };
}

function differsAt(path: string, left: object, right: object): boolean {
  return !isEqual(getValueAt(left, path), getValueAt(right, path));
}
