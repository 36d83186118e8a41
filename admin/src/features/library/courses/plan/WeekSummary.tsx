import type { CourseWeek } from '@stillpond/contract/records/course';
import { compact } from 'es-toolkit';

import { useTracks } from '../../tracks/useTracks';
import { DAYS_LABELS, describePractice } from './practices';

/** A week's whole plan as plain text, for the conflict dialog. */
export function WeekSummary({ week }: { week: CourseWeek | undefined }): string {
  const { data: tracks = [] } = useTracks();
  if (!week) {
    return 'Not planned';
  }

  const { theme, assignments, worksheet } = week;
  const assignmentLines = assignments.map(
    ({ days, practice, shorter }) =>
      `${DAYS_LABELS[days]}: ${describePractice(practice, tracks)}, or ${describePractice(shorter, tracks)}`,
  );
  const worksheetLines = worksheet
    ? [worksheet.title, worksheet.introduction, ...worksheet.prompts]
    : [];
  return compact([theme, assignmentLines.join('\n'), worksheetLines.join('\n')]).join('\n\n');
}
