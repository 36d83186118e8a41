import {
  blogPostSchema,
  eventSchema,
  readingSchema,
  resourceSchema,
  trackSchema,
  wisdomItemSchema,
} from '@stillpond/contract/records/content';
import { courseSchema } from '@stillpond/contract/records/course';
import { groupSchema, noticeSchema } from '@stillpond/contract/records/group';
import { providerSchema } from '@stillpond/contract/records/provider';
import type { Member } from '@stillpond/contract/routes/access';

/** A Wednesday morning in London, on day 2 of the group's week 3. */
export const TEST_NOW = '2027-01-20T10:00:00.000Z';

const PUBLISHED_AT = '2027-01-01T09:00:00.000Z';

let idCount = 0;

export function createTestId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

const STRESS_COURSE_ID = createTestId();
const SELF_CARE_COURSE_ID = createTestId();
const BOTH_COURSE_IDS = [STRESS_COURSE_ID, SELF_CARE_COURSE_ID];

export function createTrack(fields: object = {}) {
  const id = createTestId();
  return trackSchema.parse({
    id,
    kind: 'meditation',
    title: 'A meditation',
    courseIds: [STRESS_COURSE_ID],
    durationSec: 600,
    audioKey: `${id}.m4a`,
    audioBytes: 1000,
    audioMd5: '0'.repeat(32),
    publishedAt: PUBLISHED_AT,
    ...fields,
  });
}

export function createBlogPost(fields: object = {}) {
  return blogPostSchema.parse({
    id: createTestId(),
    courseId: STRESS_COURSE_ID,
    week: 1,
    title: 'A post',
    bodyMarkdown: 'This week, give the practice a regular time.',
    publishedAt: PUBLISHED_AT,
    ...fields,
  });
}

export function createReading(fields: object = {}) {
  return readingSchema.parse({
    id: createTestId(),
    title: 'A reading',
    topic: 'Awareness',
    bodyMarkdown: 'Attention **wanders**, and it can come back.',
    courseIds: [STRESS_COURSE_ID],
    ...fields,
  });
}

export function createWisdomItem(fields: object = {}) {
  return wisdomItemSchema.parse({ id: createTestId(), type: 'quote', text: 'A saying', ...fields });
}

export function createEvent(fields: object = {}) {
  return eventSchema.parse({
    id: createTestId(),
    title: 'An event',
    startsAt: '2027-01-26T18:30:00.000Z',
    endsAt: '2027-01-26T20:30:00.000Z',
    ...fields,
  });
}

export function createResource(fields: object = {}) {
  return resourceSchema.parse({
    id: createTestId(),
    category: 'website',
    title: 'A resource',
    url: 'https://example.org/resource',
    ...fields,
  });
}

export function createNotice(fields: object = {}) {
  return noticeSchema.parse({
    id: createTestId(),
    groupId: GROUP.id,
    text: 'A notice',
    showUntil: '2027-01-27',
    publishedAt: PUBLISHED_AT,
    ...fields,
  });
}

export const TRACKS = {
  bodyScan: createTrack({ title: 'Body scan', cover: 'bodyScan', durationSec: 1800 }),
  breath: createTrack({ title: 'Resting with the breath', courseIds: BOTH_COURSE_IDS }),
  sitting: createTrack({ title: 'Breath and body', durationSec: 1200 }),
  movement: createTrack({ title: 'Lying-down movement', cover: 'movement', durationSec: 1800 }),
  breathingSpace: createTrack({
    title: 'Breathing space',
    cover: 'breathingSpace',
    courseIds: BOTH_COURSE_IDS,
    durationSec: 180,
  }),
  talk: createTrack({
    kind: 'talk',
    title: 'What stress is for',
    topic: 'Stress',
    cover: 'talk',
    durationSec: 240,
  }),
};

function createAssignment(days: string, track: { id: string }, shorterTrack = TRACKS.breath) {
  return {
    days,
    practice: { kind: 'track', trackId: track.id },
    shorter: { kind: 'track', trackId: shorterTrack.id },
  };
}

function createWeek(theme: string, assignments: object[], worksheet: object | null = null) {
  return { theme, assignments, worksheet };
}

const MOMENTS_WORKSHEET = {
  kind: 'record',
  title: 'Pleasant moments',
  introduction: 'Notice one pleasant moment each day.',
  prompts: ['What happened?', 'What did you feel in your body?'],
};

const ACTION_PLAN_WORKSHEET = {
  kind: 'actionPlan',
  title: 'My action plan',
  introduction: 'Write down what helps on a hard day.',
  prompts: ['My early signs', 'What I will do'],
};

const UNGUIDED_ASSIGNMENT = {
  days: 'daily',
  practice: { kind: 'unguided', minutes: 30 },
  shorter: { kind: 'unguided', minutes: 10 },
};

const DAILY_BODY_SCAN = [createAssignment('daily', TRACKS.bodyScan)];
const DAILY_SITTING = [createAssignment('daily', TRACKS.sitting)];

export const COURSES = {
  stress: courseSchema.parse({
    id: STRESS_COURSE_ID,
    name: 'Stress reduction',
    description: 'Eight weeks of meeting stress differently.',
    weeks: 8,
    order: 1,
    plan: [
      createWeek('Beginning', DAILY_BODY_SCAN),
      createWeek('Seeing clearly', DAILY_BODY_SCAN, MOMENTS_WORKSHEET),
      createWeek('At home in the body', [
        createAssignment('odd', TRACKS.bodyScan),
        createAssignment('even', TRACKS.movement),
        createAssignment('daily', TRACKS.breath, TRACKS.breathingSpace),
      ]),
      createWeek('Meeting stress', DAILY_SITTING),
      createWeek('Responding', DAILY_SITTING),
      createWeek('Speaking and listening', DAILY_SITTING),
      createWeek('Making it your own', [UNGUIDED_ASSIGNMENT], ACTION_PLAN_WORKSHEET),
      createWeek('Carrying on', DAILY_SITTING),
    ],
  }),
  selfCare: courseSchema.parse({
    id: SELF_CARE_COURSE_ID,
    name: 'Self-care',
    weeks: 6,
    order: 2,
    plan: ['Arriving', 'Resting', 'Softening', 'Nourishing', 'Connecting', 'Continuing'].map(
      (theme) =>
        createWeek(theme, [createAssignment('daily', TRACKS.breath, TRACKS.breathingSpace)]),
    ),
  }),
};

export const GROUP = groupSchema.parse({
  id: createTestId(),
  name: 'Tuesday evenings',
  courseId: STRESS_COURSE_ID,
  startDate: '2027-01-05',
});

export const CODES = {
  /** Unlocks the stress-reduction course. */
  oneCourse: 'K7M4-QX9D',
  allCourses: 'W3RT-8HNP',
  group: 'G5CE-2VJY',
};

export const PROVIDER = providerSchema.parse({
  name: 'Riverside Mindfulness',
  contactEmail: 'hello@example.org',
  contactPhone: null,
  websiteUrl: null,
  appStoreUrl: null,
  playStoreUrl: null,
  replyTime: 'two working days',
  crisisLines: [],
  guidelinesMarkdown: 'Be kind, and speak from your own experience.',
  privacyMarkdown: 'Your journal is yours alone.',
});

export function createContent() {
  return {
    courses: Object.values(COURSES),
    tracks: Object.values(TRACKS),
    transcripts: [{ id: TRACKS.bodyScan.id, text: 'Let the floor take your weight.' }],
    readings: [
      createReading({ title: 'What awareness is', week: 1 }),
      createReading({ title: 'The stress response', topic: 'Stress', week: 4 }),
    ],
    blog: [
      createBlogPost({ week: 3, title: 'Meeting your limits kindly', practices: ['Stretch once'] }),
      createBlogPost({
        week: 1,
        title: 'Starting where you are',
        practices: ['Eat one meal with attention', 'Pause before you answer the phone'],
      }),
    ],
    wisdom: [createWisdomItem({ text: 'Coming back is the practice.' })],
    events: [createEvent({ title: 'Open evening', location: 'The Old Library' })],
    resources: [createResource({ category: 'social', title: 'Our community group' })],
    groups: [GROUP],
    notices: [] as ReturnType<typeof createNotice>[],
  };
}

export function createMember(fields: Partial<Member> = {}): Member {
  return {
    id: createTestId(),
    email: 'heron@example.org',
    displayName: 'Quiet Heron',
    guidelinesAccepted: true,
    suspended: false,
    ...fields,
  };
}
