import { daySchema, idSchema, instantSchema } from '@stillpond/contract/fields';
import { PUBLISH_NOW } from '@stillpond/contract/routes/admin/publishing';
import type { ReactNode } from 'react';

import { formatDay, formatInstant } from '../../../utils/format';
import { getFieldLabel } from './fieldLabels';
import { getValueAt } from './mergeEdits';

export interface ConflictField<Item> {
  label: string;
  render: (record: Item) => ReactNode;
}

/** Overrides how the conflict dialog names and shows the fields of a record, keyed by path. */
export type ConflictFields<Item> = Record<string, Partial<ConflictField<Item>>>;

export function getConflictField<Item extends object>(
  fields: ConflictFields<Item>,
  path: string,
): ConflictField<Item> {
  const describe = path === 'publishedAt' ? describePublishing : describeValue;
  return {
    label: getFieldLabel(path),
    render: (record) => describe(getValueAt(record, path)),
    ...fields[path],
  };
}

function describePublishing(publishedAt: unknown): string {
  if (publishedAt === null) {
    return 'Draft';
  }
  return publishedAt === PUBLISH_NOW ? 'Publish now' : `From ${describeValue(publishedAt)}`;
}

function describeValue(value: unknown): string {
  if (typeof value === 'string') {
    return describeText(value);
  }
  if (typeof value === 'number') {
    return String(value);
  }
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  const parts = Object.values(value ?? {}).filter((part) => part !== null);
  return parts.map(describeValue).join(Array.isArray(value) ? '\n' : ', ') || 'Left empty';
}

function describeText(text: string): string {
  if (instantSchema.safeParse(text).success) {
    return formatInstant(text);
  }
  if (daySchema.safeParse(text).success) {
    return formatDay(text);
  }
  if (idSchema.safeParse(text).success) {
    return 'A different choice';
  }
  return text || 'Left empty';
}
