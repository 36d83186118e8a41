import { lowerCase, upperFirst } from 'es-toolkit';

const FIELD_LABELS: Record<string, string> = {
  active: 'Revoked or restored',
  appStoreUrl: 'App Store link',
  attribution: 'By',
  audioKey: 'Recording',
  bodyMarkdown: 'Text',
  classMinutes: 'Length of a class, in minutes',
  classTime: 'Start time',
  closed: 'Closed to new people',
  contactEmail: 'E-mail',
  contactPhone: 'Phone',
  courseIds: 'Courses',
  cover: 'Picture',
  durationSec: 'Length',
  email: 'E-mail',
  endsAt: 'End',
  guidelinesMarkdown: 'Community guidelines',
  imageKey: 'Photo',
  label: 'Who it is for',
  location: 'Place',
  maxUses: 'Places',
  order: 'Position',
  plan: 'Weekly plan',
  playStoreUrl: 'Google Play link',
  practices: 'Practice checklist',
  privacyMarkdown: 'Privacy notice',
  publishedAt: 'Publishing',
  startDate: 'First class',
  startsAt: 'Start',
  type: 'Kind',
  url: 'Web address',
  validFrom: 'First day to join',
  validTo: 'Last day to join',
  websiteUrl: 'Website',
  weeks: 'Length',
};

/** Names a record's field in the conflict dialog and the change log. */
export function getFieldLabel(field: string): string {
  return FIELD_LABELS[field] ?? upperFirst(lowerCase(field.replace(/(Id|Key)$/, '')));
}
