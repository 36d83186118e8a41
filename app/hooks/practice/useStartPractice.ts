import { useNavigation } from '@react-navigation/native';
import type { Practice } from '@stillpond/contract/records/course';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useContentStore } from '../../stores/contentStore';
import { canPlayNow } from '../../stores/downloads/downloadsStore';
import { beginPractice } from '../../stores/playback/activePractice';
import { usePlaybackStore } from '../../stores/playback/playbackStore';
import { resumePlayback } from '../../stores/playback/transport';
import { findPlayable, getPractice, isSamePractice } from '../../utils/practice/playable';
import { showErrorToast } from '../../utils/toast';

function isActivePractice(practice: Practice): boolean {
  const playable = usePlaybackStore.getState().practice?.playable;
  return playable !== undefined && isSamePractice(practice, getPractice(playable));
}

/** With `fromStart`, an unfinished practice keeps its minutes and a new one begins. */
type StartPractice = (practice: Practice, options?: { fromStart: boolean }) => void;

/** Returns a function that plays a practice, or resumes it if it is active, in the Player. */
export function useStartPractice(): StartPractice {
  const { t } = useTranslation('practice');
  const navigation = useNavigation();

  return useCallback(
    (practice, options) => {
      const playable = findPlayable(practice, useContentStore.getState().tracks);
      if (isActivePractice(practice) && !options?.fromStart) {
        resumePlayback();
        navigation.navigate('Player');
      } else if (!playable) {
        showErrorToast(t('player.failures.removed'));
      } else if (playable.kind === 'track' && !canPlayNow(playable)) {
        // Checked first, so that a track which cannot play does not end the active practice.
        navigation.navigate('OfflinePractice', { trackId: playable.track.id });
      } else {
        beginPractice(playable);
        navigation.navigate('Player');
      }
    },
    [navigation, t],
  );
}
