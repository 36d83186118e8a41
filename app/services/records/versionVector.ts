import type { Revision, VersionVector } from '@stillpond/contract/records/synced';

function getCounter(vector: VersionVector, writerId: string): number {
  return vector[writerId] ?? 0;
}

/** Records one more edit by `writerId`. */
export function incrementVector(
  vector: VersionVector,
  writerId: string,
): { revision: Revision; versionVector: VersionVector } {
  const counter = getCounter(vector, writerId) + 1;
  return { revision: `${writerId}:${counter}`, versionVector: { ...vector, [writerId]: counter } };
}

export function includesRevision(vector: VersionVector, revision: Revision): boolean {
  const [writerId = '', counter] = revision.split(':');
  return getCounter(vector, writerId) >= Number(counter);
}

/** Whether `vector` includes every edit in `other`. */
export function includesVector(vector: VersionVector, other: VersionVector): boolean {
  return Object.entries(other).every(
    ([writerId, counter]) => getCounter(vector, writerId) >= counter,
  );
}

export function mergeVectors(first: VersionVector, second: VersionVector): VersionVector {
  const merged = { ...first };
  for (const [writerId, counter] of Object.entries(second)) {
    merged[writerId] = Math.max(counter, getCounter(first, writerId));
  }
  return merged;
}
