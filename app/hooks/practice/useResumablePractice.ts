import type { Practice } from '@stillpond/contract/records/course';
import { getDisplayMinutes } from '@stillpond/contract/rules/listening';

import { selectRemainingSec, usePlaybackStore } from '../../stores/playback/playbackStore';
import { getPlayableTitle, getPractice } from '../../utils/practice/playable';

interface ResumablePractice {
  practice: Practice;
  title: string;
  remainingMinutes: number;
}

/** The practice that has been partly played. During playback it changes once a minute. */
export function useResumablePractice(): ResumablePractice | null {
  const playable = usePlaybackStore(({ practice, meter }) =>
    meter.listenedSec > 0 ? practice?.playable : undefined,
  );
  const remainingMinutes = usePlaybackStore((state) =>
    getDisplayMinutes(selectRemainingSec(state)),
  );

  return playable
    ? { practice: getPractice(playable), title: getPlayableTitle(playable), remainingMinutes }
    : null;
}
