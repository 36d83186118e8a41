import type { Assignment, Practice } from '@stillpond/contract/records/course';
import type { AdminTrack } from '@stillpond/contract/routes/admin/tracks';

import { formatDuration } from '../../../../utils/format';
import { COVERS } from '../../tracks/covers';

export const NEW_ASSIGNMENT: Assignment = {
  days: 'daily',
  practice: { kind: 'unguided', minutes: 20 },
  shorter: { kind: 'unguided', minutes: 5 },
};

export const DAYS_LABELS: Record<Assignment['days'], string> = {
  daily: 'Every day',
  odd: 'Days 1, 3, 5, 7',
  even: 'Days 2, 4, 6',
};

interface PracticeDetails {
  title: string;
  durationSec: number;
  coverUrl: string;
  /** Says why participants cannot play the practice. */
  warning?: string;
}

export function getPracticeDetails(practice: Practice, tracks: AdminTrack[]): PracticeDetails {
  const coverUrl = COVERS.awareness.url;
  if (practice.kind === 'unguided') {
    return { title: 'Unguided, with bells', durationSec: practice.minutes * 60, coverUrl };
  }
  const track = tracks.find(({ id }) => id === practice.trackId);
  if (!track) {
    return {
      title: 'A deleted track',
      durationSec: 0,
      coverUrl,
      warning: 'Please choose another.',
    };
  }
  return {
    title: track.title,
    durationSec: track.durationSec,
    coverUrl: COVERS[track.cover].url,
    warning:
      track.status === 'published'
        ? undefined
        : 'People cannot hear this track until it is published.',
  };
}

export function describePractice(practice: Practice, tracks: AdminTrack[]): string {
  const { title, durationSec } = getPracticeDetails(practice, tracks);
  return `${title} · ${formatDuration(durationSec)}`;
}
