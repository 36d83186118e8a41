import type { PersonalRecord } from '@stillpond/contract/records/personal';
import type { Synced, Version } from '@stillpond/contract/records/synced';

import { getCurrentVersion, getRecordText, listVersions } from './versions';
import { includesRevision, includesVector, mergeVectors } from './versionVector';

type AnyVersion = Version<PersonalRecord>;
type AnyRecord = Synced<PersonalRecord>;

export function isAutomaticProfile(record: object): boolean {
  return 'automatic' in record && record.automatic === true;
}

function hasVersion(record: AnyRecord, { revision }: AnyVersion): boolean {
  return listVersions(record).some((version) => version.revision === revision);
}

/** Whether someone who had seen `version` edited, deleted or discarded it to produce `record`. */
function hasReplaced(record: AnyRecord, version: AnyVersion): boolean {
  return includesRevision(record.versionVector, version.revision) && !hasVersion(record, version);
}

function isLocalWinner(local: AnyRecord, remote: AnyRecord): boolean {
  const isRemoteReplaced = hasReplaced(local, remote);
  if (isRemoteReplaced !== hasReplaced(remote, local)) {
    return isRemoteReplaced;
  }
  if (isAutomaticProfile(local) || isAutomaticProfile(remote)) {
    return !isAutomaticProfile(local);
  }
  return Date.parse(local.updatedAt) > Date.parse(remote.updatedAt);
}

/**
 * Combines two copies of a record. An edit beats the version that it was made on, whatever the
 * clocks said. Between concurrent edits the latest `updatedAt` wins, `remote` wins a tie, and the
 * losing text becomes a conflict.
 *
 * Returns `remote` or `local` itself when that copy already includes the other.
 */
export function mergeRecords<Content extends PersonalRecord>(
  local: Synced<Content>,
  remote: Synced<Content>,
): Synced<Content> {
  if (includesVector(remote.versionVector, local.versionVector)) {
    return remote;
  }
  if (includesVector(local.versionVector, remote.versionVector)) {
    return local;
  }

  const winner = getCurrentVersion(isLocalWinner(local, remote) ? local : remote);
  const survivors = [
    ...listVersions(remote).filter((version) => !hasReplaced(local, version)),
    ...listVersions(local).filter(
      (version) => !includesRevision(remote.versionVector, version.revision),
    ),
  ];
  return {
    ...winner,
    versionVector: mergeVectors(local.versionVector, remote.versionVector),
    conflicts: survivors.filter(
      (version) => version.revision !== winner.revision && getRecordText(version) !== '',
    ),
  };
}
