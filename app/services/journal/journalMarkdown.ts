import type { Day } from '@stillpond/contract/fields';
import type { Course } from '@stillpond/contract/records/course';
import type { Note, PersonalRecord, SurveyResponse } from '@stillpond/contract/records/personal';
import type { Synced } from '@stillpond/contract/records/synced';

import { i18n } from '../../configs/i18n';
import { formatDate } from '../../utils/dateFormat';
import { formatDuration } from '../../utils/durationFormat';
import { joinDetails } from '../../utils/journal/journalText';
import { describeMood, sortNotes } from '../../utils/journal/notes';
import { describeObstacles, getEaseLabel } from '../../utils/journal/reviews';
import { getRunId, getRunLabel } from '../../utils/journal/runs';
import { getSessionTitle } from '../../utils/practice/practiceSession';
import type { RecordArchive } from '../records/recordArchive';
import { listDistinctConflicts } from '../records/versions';

/** Inline markup and entities anywhere, and block markup at the start of a line. Lists may stay. */
const MARKUP_PATTERN = /[\\`*_~<[]|&(?=#?\w+;)|(?<=^ {0,3})(?:[#>=]|-(?! \S))/gm;

const t = i18n.getFixedT(null, 'journal');

/** Keeps a Markdown viewer from hiding or restyling any of `text`, or joining its lines. */
function escapeText(text: string): string {
  return text
    .trim()
    .replace(MARKUP_PATTERN, '\\$&')
    .replace(/(?<=.)\r?\n(?=.)/g, '  \n');
}

function formatHeading(level: number, title: string): string {
  return `${'#'.repeat(level)} ${escapeText(title)}`;
}

function formatSection(title: string, blocks: string[]): string[] {
  return blocks.some(Boolean) ? [formatHeading(2, title), ...blocks] : [];
}

/** The current version unless it is deleted, then each text that lost a conflict. */
function formatVersions<Content extends PersonalRecord>(
  record: Synced<Content>,
  formatVersion: (version: Content) => string[],
): string[] {
  const conflictBlocks = listDistinctConflicts(record).flatMap((version) => [
    formatHeading(4, t('conflicts.other')),
    ...formatVersion(version),
  ]);
  return [...(record.deleted ? [] : formatVersion(record)), ...conflictBlocks];
}

function formatNotes({ notes, sessions }: RecordArchive): string[] {
  const sessionTitles = new Map(sessions.map((session) => [session.id, getSessionTitle(session)]));
  const formatNote = ({ mood, sessionId, worksheet, text }: Note): string[] => [
    escapeText(
      joinDetails(worksheet?.title, sessionId && sessionTitles.get(sessionId), describeMood(mood)),
    ),
    ...(worksheet?.entries ?? [])
      .filter(({ answer }) => answer !== '')
      .flatMap(({ prompt, answer }) => [`**${escapeText(prompt)}**`, escapeText(answer)]),
    escapeText(text),
  ];
  return sortNotes(notes)
    .reverse()
    .flatMap((note) => [
      formatHeading(3, formatDate(note.date, 'full')),
      ...formatVersions(note, formatNote),
    ]);
}

function formatReview({ daysPractised, ease, obstacles, comment }: SurveyResponse): string[] {
  const days = t('reviews.daysPractised', { count: daysPractised });
  const details = joinDetails(days, getEaseLabel(ease), describeObstacles(obstacles));
  return [escapeText(details), escapeText(comment)];
}

function formatReviews({ surveys }: RecordArchive, courses: readonly Course[]): string[] {
  return [...surveys]
    .sort(
      (first, second) =>
        getRunId(first).localeCompare(getRunId(second)) || first.week - second.week,
    )
    .flatMap((review) => {
      const title = t('reviews.title', { week: review.week });
      return [
        formatHeading(3, joinDetails(title, getRunLabel(review, courses))),
        ...formatVersions(review, formatReview),
      ];
    });
}

function formatSessions({ sessions }: RecordArchive): string {
  return [...sessions]
    .sort((first, second) => Date.parse(first.startedAt) - Date.parse(second.startedAt))
    .map((session) => {
      const date = formatDate(session.date, 'withYear');
      const title = escapeText(getSessionTitle(session));
      return `- ${joinDetails(date, title, formatDuration(session.listenedSec))}`;
    })
    .join('\n');
}

/** The journal as a document to read, oldest entry first. */
export function formatJournalMarkdown(
  archive: RecordArchive,
  courses: readonly Course[],
  today: Day,
): string {
  const blocks = [
    formatHeading(1, t('markdown.title')),
    t('markdown.exportedOn', { date: formatDate(today, 'full') }),
    ...formatSection(t('views.notes'), formatNotes(archive)),
    ...formatSection(t('views.reviews'), formatReviews(archive, courses)),
    ...formatSection(t('markdown.practice'), [formatSessions(archive)]),
  ];
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}
