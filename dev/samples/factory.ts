import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';

import { normalizeAccessCode } from '@stillpond/contract/rules/accessCode';
import { normalizeWords } from '@stillpond/server/features/community/normalizeWords';
import type { DB } from '@stillpond/server/platform/database/schema';
import { storeMedia, type MediaFormat } from '@stillpond/server/platform/media/mediaFiles';
import type { Server } from '@stillpond/server/platform/server';
import type { Insertable, InsertObject, Selectable } from 'kysely';

type Fields<Table extends keyof DB> = Partial<Insertable<DB[Table]>>;
type Row<Table extends keyof DB> = Promise<Selectable<DB[Table]>>;

const PUBLISHED = { publishedAt: new Date('2020-01-01T00:00:00Z') };

/** Inserts valid rows for tests and benchmarks. A row's missing references are created too. */
export class Factory {
  constructor(private readonly context: Pick<Server, 'db' | 'media' | 'clock'>) {}

  createCourse(fields: Fields<'courses'> = {}): Row<'courses'> {
    return this.insertRow('courses', { name: 'Stress reduction', weeks: 8, ...fields });
  }

  async createCode(fields: Fields<'accessCodes'> = {}): Row<'accessCodes'> {
    const code = fields.code ?? createUniqueText().toUpperCase();
    const courseIds = fields.courseIds ?? [(await this.createCourse()).id];
    const normalizedCode = normalizeAccessCode(code);
    return this.insertRow('accessCodes', { ...fields, code, normalizedCode, courseIds });
  }

  /** The default contents are random bytes, which no player could play. */
  createMediaFile(
    contents: Buffer = randomBytes(1_000),
    format: MediaFormat = { extension: 'm4a', durationSec: 600 },
  ): Row<'mediaFiles'> {
    return storeMedia(this.context, Readable.from(contents), format);
  }

  async createTrack(fields: Fields<'tracks'> = {}): Row<'tracks'> {
    return this.insertRow('tracks', {
      ...PUBLISHED,
      kind: 'meditation',
      title: 'Body scan',
      durationSec: 600,
      courseIds: fields.courseIds ?? [(await this.createCourse()).id],
      audioKey: fields.audioKey ?? (await this.createMediaFile()).key,
      ...fields,
    });
  }

  async createReading(fields: Fields<'readings'> = {}): Row<'readings'> {
    return this.insertRow('readings', {
      ...PUBLISHED,
      title: 'On noticing',
      topic: 'Awareness',
      bodyMarkdown: 'Begin where you are.',
      courseIds: fields.courseIds ?? [(await this.createCourse()).id],
      ...fields,
    });
  }

  async createBlogPost(fields: Fields<'blogPosts'> = {}): Row<'blogPosts'> {
    return this.insertRow('blogPosts', {
      ...PUBLISHED,
      week: 1,
      title: 'The first week',
      bodyMarkdown: 'Try one attentive meal.',
      courseId: fields.courseId ?? (await this.createCourse()).id,
      ...fields,
    });
  }

  createWisdomItem(fields: Fields<'wisdomItems'> = {}): Row<'wisdomItems'> {
    const text = 'One breath is a start.';
    return this.insertRow('wisdomItems', { ...PUBLISHED, type: 'quote', text, ...fields });
  }

  createEvent(fields: Fields<'events'> = {}): Row<'events'> {
    return this.insertRow('events', {
      ...PUBLISHED,
      title: 'Practice day',
      startsAt: '2027-03-06T10:00:00Z',
      endsAt: '2027-03-06T16:00:00Z',
      ...fields,
    });
  }

  createResource(fields: Fields<'resources'> = {}): Row<'resources'> {
    return this.insertRow('resources', {
      ...PUBLISHED,
      category: 'website',
      title: 'Further reading',
      url: 'https://example.org',
      ...fields,
    });
  }

  async createGroup(fields: Fields<'groups'> = {}): Row<'groups'> {
    return this.insertRow('groups', {
      name: 'Tuesday evenings',
      startDate: '2027-01-12',
      classTime: '18:30',
      classMinutes: 120,
      timeZone: 'Europe/London',
      courseId: fields.courseId ?? (await this.createCourse()).id,
      ...fields,
    });
  }

  async createNotice(fields: Fields<'notices'> = {}): Row<'notices'> {
    return this.insertRow('notices', {
      ...PUBLISHED,
      text: 'Please bring a blanket.',
      showUntil: '2099-01-01',
      groupId: fields.groupId ?? (await this.createGroup()).id,
      ...fields,
    });
  }

  /** The default `passwordHash` matches no password. */
  async createMember(fields: Fields<'members'> = {}): Row<'members'> {
    const displayName = fields.displayName ?? `Heron ${createUniqueText()}`;
    return this.insertRow('members', {
      email: `${randomUUID()}@example.org`,
      displayName,
      normalizedDisplayName: displayName.toLowerCase(),
      passwordHash: '',
      codeId: fields.codeId ?? (await this.createCode()).id,
      ...fields,
    });
  }

  createStaff(fields: Fields<'staff'> = {}): Row<'staff'> {
    const email = `${randomUUID()}@example.org`;
    return this.insertRow('staff', { email, name: 'Maya Brook', role: 'owner', ...fields });
  }

  async createThread(fields: Fields<'posts'> = {}): Row<'posts'> {
    return this.insertRow('posts', {
      title: 'Sleepy in the body scan',
      body: 'Does anyone else drift off?',
      createdAt: this.context.clock.now(),
      authorId: 'authorId' in fields ? fields.authorId : (await this.createMember()).id,
      ...fields,
    });
  }

  createReply(
    { id: threadId, groupId }: Awaited<Row<'posts'>>,
    fields: Fields<'posts'> = {},
  ): Row<'posts'> {
    return this.createThread({ title: '', body: 'Every time.', threadId, groupId, ...fields });
  }

  createListedWord(word = createUniqueText()): Row<'listedWords'> {
    return this.insertRow('listedWords', { word, normalizedWord: normalizeWords(word) });
  }

  /** `fields` must name the sender, by `memberId` or by `installId`. */
  createContactMessage(fields: Fields<'contactMessages'>): Row<'contactMessages'> {
    return this.insertRow('contactMessages', {
      category: 'practice',
      body: 'Should I sit up for the body scan?',
      createdAt: this.context.clock.now(),
      ...fields,
    });
  }

  private insertRow<Table extends keyof DB>(
    table: Table,
    values: InsertObject<DB, Table>,
  ): Row<Table> {
    const query = this.context.db.insertInto(table).values(values).returningAll();
    return query.executeTakeFirstOrThrow() as Row<Table>;
  }
}

function createUniqueText(): string {
  return randomBytes(5).toString('hex');
}
