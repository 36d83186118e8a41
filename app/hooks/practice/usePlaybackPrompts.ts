import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { takeFinishedSessionId } from '../../stores/playback/activePractice';
import { usePlaybackStore } from '../../stores/playback/playbackStore';
import { showErrorToast } from '../../utils/toast';

/**
 * With the Player closed, opens the finish screen and reports failures. It waits until the tabs
 * are on top, so that it never interrupts someone who is writing.
 */
export function usePlaybackPrompts(): void {
  const { t } = useTranslation('practice');
  const navigation = useNavigation();

  useFocusEffect(
    useCallback(() => {
      function openFinishScreen(): void {
        const sessionId = takeFinishedSessionId();
        if (sessionId) {
          navigation.navigate('PracticeFinished', { sessionId });
        }
      }

      openFinishScreen();
      return usePlaybackStore.subscribe(({ failure }, previous) => {
        openFinishScreen();
        if (failure && !previous.failure && navigation.isFocused()) {
          showErrorToast(t(`player.failures.${failure}`));
        }
      });
    }, [navigation, t]),
  );
}
