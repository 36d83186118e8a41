import { hash, randomUUID } from 'node:crypto';

import { sql, type Insertable } from 'kysely';

import type { Database } from '../../platform/database/database';
import type { DB } from '../../platform/database/schema';
import type { PackPublication, PackTable } from './format';

export interface PackRecord<Table extends PackTable = PackTable> {
  slug: string;
  values: Insertable<DB[Table]>;
  /** Absent for a course, which is never a draft. */
  publication?: PackPublication;
}

/** A slug that this database has seen. `version` is null if its record has been deleted. */
interface KnownSlug {
  slug: string;
  recordId: string;
  packName: string | null;
  checksum: string | null;
  importedVersion: number | null;
  version: number | null;
  createdAt: Date | null;
}

/** Writes a pack's records without undoing anything that a teacher has edited or deleted. */
export class RecordImporter {
  readonly counts = { createdCount: 0, updatedCount: 0, keptCount: 0 };

  constructor(
    private readonly db: Database,
    private readonly packName: string,
    private readonly now: Date,
  ) {}

  /** The id that each slug has or will have. Slugs whose record was deleted are left out. */
  async resolveIds(table: PackTable, entries: { slug: string }[]): Promise<Map<string, string>> {
    const knownSlugs = await this.loadKnownSlugs(table);
    return new Map(
      entries
        .filter(({ slug }) => knownSlugs.get(slug)?.version !== null)
        .map(({ slug }) => [slug, knownSlugs.get(slug)?.recordId ?? randomUUID()]),
    );
  }

  async importRecords<Table extends PackTable>(
    table: Table,
    records: PackRecord<Table>[],
  ): Promise<void> {
    const knownSlugs = await this.loadKnownSlugs(table);
    for (const record of records as PackRecord[]) {
      const known = knownSlugs.get(record.slug);
      if (!known) {
        await this.createRecord(table, record);
        this.counts.createdCount += 1;
      } else if (this.isOutdated(known, record)) {
        await this.updateRecord(table, record, known);
        this.counts.updatedCount += 1;
      } else {
        this.counts.keptCount += 1;
      }
    }
  }

  /** Only the pack that wrote a record may update it, and only while nobody has edited it. */
  private isOutdated(known: KnownSlug, record: PackRecord): boolean {
    const isUntouched = known.packName === this.packName && known.version === known.importedVersion;
    return isUntouched && known.checksum !== computeChecksum(record);
  }

  private async createRecord(table: PackTable, record: PackRecord): Promise<void> {
    const row = await this.db
      .insertInto(table)
      .values({ ...buildRow(record, this.now), createdAt: this.now, updatedAt: this.now })
      .returning(['id', 'version'])
      .executeTakeFirstOrThrow();
    await this.saveSlug(table, record, row);
  }

  private async updateRecord(
    table: PackTable,
    record: PackRecord,
    known: KnownSlug,
  ): Promise<void> {
    const row = await this.db
      .updateTable(table)
      .set(buildRow(record, known.createdAt ?? this.now))
      .set({ version: sql`version + 1`, updatedAt: this.now })
      .where('id', '=', known.recordId)
      // An edit that was saved during the import wins.
      .where('version', '=', known.importedVersion)
      .returning(['id', 'version'])
      .executeTakeFirst();
    if (row) {
      await this.saveSlug(table, record, row);
    }
  }

  private async saveSlug(
    tableName: PackTable,
    record: PackRecord,
    row: { id: string; version: number },
  ): Promise<void> {
    const state = { importedVersion: row.version, checksum: computeChecksum(record) };
    await this.db
      .insertInto('packEntries')
      .values({ tableName, slug: record.slug, recordId: row.id, packName: this.packName, ...state })
      .onConflict((conflict) => conflict.columns(['tableName', 'slug']).doUpdateSet(state))
      .execute();
  }

  private async loadKnownSlugs(table: PackTable): Promise<Map<string, KnownSlug>> {
    const { rows } = await sql<KnownSlug>`
      select pack_entries.*, record.version, record.created_at
      from pack_entries left join ${sql.table(table)} as record on record.id = record_id
      where table_name = ${table}
    `.execute(this.db);
    return new Map(rows.map((row) => [row.slug, row]));
  }
}

function buildRow(
  { values, publication }: PackRecord,
  firstImportedAt: Date,
): PackRecord['values'] & { publishedAt?: Date | string | null } {
  if (!publication) {
    return values;
  }
  const { draft, publishedAt = firstImportedAt } = publication;
  return { ...values, publishedAt: draft ? null : publishedAt };
}

function computeChecksum(record: PackRecord): string {
  return hash('sha256', JSON.stringify(record));
}
