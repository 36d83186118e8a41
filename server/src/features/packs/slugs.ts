import type { Database } from '../../platform/database/database';
import type { PackTable } from './format';

const MAX_SLUG_WORDS = 6;
const MAX_SLUG_LENGTH = 60;
const ID_SUFFIX_LENGTH = 8;

/**
 * Returns each record's slug by its id. A record that was made in the console gets one here and
 * keeps it, so that importing an export into the same database duplicates nothing.
 */
export async function assignSlugs(
  db: Database,
  tableName: PackTable,
  records: { id: string; title: string }[],
): Promise<Map<string, string>> {
  const entries = await db
    .selectFrom('packEntries')
    .select(['recordId', 'slug'])
    .where('tableName', '=', tableName)
    .execute();
  const slugs = new Map(entries.map(({ recordId, slug }) => [recordId, slug]));
  for (const { id, title } of records.filter((record) => !slugs.has(record.id))) {
    const slug = createSlug(title, id);
    await db.insertInto('packEntries').values({ tableName, slug, recordId: id }).execute();
    slugs.set(id, slug);
  }
  return slugs;
}

/** The id keeps the slug apart from equal titles, here and in any pack imported later. */
function createSlug(title: string, id: string): string {
  const words = title
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .match(/[a-z\d]+/g);
  const stem = words?.slice(0, MAX_SLUG_WORDS).join('-').slice(0, MAX_SLUG_LENGTH) ?? 'item';
  return `${stem}-${id.slice(0, ID_SUFFIX_LENGTH)}`;
}
