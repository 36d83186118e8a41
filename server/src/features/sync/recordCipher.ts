import type { Instant } from '@stillpond/contract/fields';
import type { PersonalRecord } from '@stillpond/contract/records/personal';
import type { CollectionName, Synced, VersionVector } from '@stillpond/contract/records/synced';

import { decryptBytes, encryptBytes } from '../../platform/encryption';

export interface MemberCollection {
  memberId: string;
  collection: CollectionName;
}

export interface EncryptedRecord {
  id: string;
  versionVector: VersionVector;
  /** In base64. */
  ciphertext: string;
}

export interface EncryptedUpload extends EncryptedRecord {
  updatedAt: Instant;
}

/** Binds a ciphertext to its row, so that it cannot be read by copying it to another account. */
function getAssociatedData({ memberId, collection }: MemberCollection, id: string): string {
  return `${memberId}/${collection}/${id}`;
}

export function encryptRecord(
  dataKey: Buffer,
  owner: MemberCollection,
  { versionVector, ...content }: Synced<PersonalRecord>,
): EncryptedUpload {
  const { id, updatedAt } = content;
  const ciphertext = encryptBytes(dataKey, JSON.stringify(content), getAssociatedData(owner, id));
  return { id, updatedAt, versionVector, ciphertext: ciphertext.toString('base64') };
}

export function decryptRecord(
  dataKey: Buffer,
  owner: MemberCollection,
  { id, versionVector, ciphertext }: EncryptedRecord,
): unknown {
  const json = decryptBytes(
    dataKey,
    Buffer.from(ciphertext, 'base64'),
    getAssociatedData(owner, id),
  );
  return { ...JSON.parse(json.toString()), versionVector };
}
