import { cloneDeep, isEqual, isUndefined, pickBy, remove } from 'es-toolkit';
import { get, set } from 'es-toolkit/compat';

export type Resolution = 'local' | 'remote' | 'both';

export interface Versions<Item> {
  /** The version that both edits started from. */
  base: Item;
  local: Item;
  remote: Item;
}

interface MergeResult<Item> {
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
 * as `plan.0` and `plan.1`, is merged at those paths instead of as a whole. A conflict that has
 * no entry in `resolutions` gets the local value.
 */
export function mergeEdits<Item extends object>(
  { base, local, remote }: Versions<Item>,
  nestedPaths: readonly string[],
  resolutions: Record<string, Resolution> = {},
): MergeResult<Item> {
  const changedPaths = Object.keys(local)
    .flatMap((name) => {
      const childPaths = nestedPaths.filter((path) => path.startsWith(`${name}.`));
      return childPaths.length > 0 ? childPaths : [name];
    })
    .filter((path) => differsAt(path, base, local));

  const merged = cloneDeep(remote);
  for (const path of changedPaths) {
    const values = { local: getValueAt(local, path), remote: getValueAt(remote, path) };
    set(merged, path, resolveValue(values, resolutions[path] ?? 'local'));
  }
  // A removed array element has been set to undefined.
  for (const value of Object.values(merged)) {
    if (Array.isArray(value)) {
      remove(value, isUndefined);
    }
  }

  const conflictPaths = changedPaths.filter(
    (path) => differsAt(path, base, remote) && differsAt(path, local, remote),
  );
  return { merged, conflictPaths };
}

function differsAt(path: string, left: object, right: object): boolean {
  return !isEqual(getValueAt(left, path), getValueAt(right, path));
}

function resolveValue(
  values: { local: unknown; remote: unknown },
  resolution: Resolution,
): unknown {
  return resolution === 'both'
    ? [values.local, values.remote].filter(Boolean).join('\n\n')
    : values[resolution];
}
