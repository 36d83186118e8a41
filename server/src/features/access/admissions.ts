import type { Database } from '../../platform/database/database';
import { hashSecret } from '../../platform/secrets';

export async function isAdmitted(
  db: Database,
  installSecret: string,
  codeId: string,
): Promise<boolean> {
  const admission = await db
    .selectFrom('admissions')
    .innerJoin('installs', 'installs.id', 'admissions.installId')
    .select('installId')
    .where('installs.secretHash', '=', hashSecret(installSecret))
    .where('admissions.codeId', '=', codeId)
    .executeTakeFirst();
  return admission !== undefined;
}

/**
 * Lets an install get guest tokens for `codeId` until that code is revoked. It counts no use.
 * `installSecret` is the `installId` that the app sends; the result is the `installs` row's id.
 */
export async function admitInstall(
  db: Database,
  installSecret: string,
  codeId: string | null,
): Promise<string> {
  const { id: installId } = await db
    .insertInto('installs')
    .values({ secretHash: hashSecret(installSecret), codeId })
    .onConflict((conflict) => conflict.column('secretHash').doUpdateSet({ codeId }))
    .returning('id')
    .executeTakeFirstOrThrow();
  if (codeId !== null) {
    await db
      .insertInto('admissions')
      .values({ codeId, installId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  return installId;
}

/** Also admits the member's other phones, so that signing out leaves each of them a guest. */
export async function moveMemberToCode(
  db: Database,
  memberId: string,
  codeId: string,
): Promise<void> {
  await db.updateTable('members').set({ codeId }).where('id', '=', memberId).execute();
  const installs = await db
    .updateTable('installs')
    .set({ codeId })
    .where('id', 'in', db.selectFrom('tokens').select('installId').where('memberId', '=', memberId))
    .returning('id')
    .execute();
  if (installs.length === 0) {
    return;
  }
  await db
    .insertInto('admissions')
    .values(installs.map(({ id }) => ({ codeId, installId: id })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
