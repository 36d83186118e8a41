import type { ConflictFields } from './conflictFields';

/** Labels for the fields whose own names would mean little in a conflict or in the change log. */
export const FIELD_LABELS: ConflictFields<object> = {
  active: { label: 'Revoked or restored' },
  appStoreUrl: { label: 'App Store link' },
  audioKey: { label: 'Recording' },
  classMinutes: { label: 'Length of a class, in minutes' },
  classTime: { label: 'Start time' },
  closed: { label: 'Closed to new people' },
  contactEmail: { label: 'E-mail' },
  contactPhone: { label: 'Phone' },
  courseIds: { label: 'Courses' },
  durationSec: { label: 'Length' },
  email: { label: 'E-mail' },
  endsAt: { label: 'End' },
  guidelinesMarkdown: { label: 'Community guidelines' },
  imageKey: { label: 'Photo' },
  label: { label: 'Who it is for' },
  location: { label: 'Place' },
  maxUses: { label: 'Places' },
  playStoreUrl: { label: 'Google Play link' },
  privacyMarkdown: { label: 'Privacy notice' },
  startDate: { label: 'First class' },
  startsAt: { label: 'Start' },
  validFrom: { label: 'First day to join' },
  validTo: { label: 'Last day to join' },
  websiteUrl: { label: 'Website' },
};
