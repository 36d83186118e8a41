import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { PondScene } from '../../../components/art/PondScene';
import { Player } from '../../../components/tabs/practice/player/Player';
import { takeFinishedSessionId } from '../../../stores/playback/activePractice';
import { usePlaybackStore } from '../../../stores/playback/playbackStore';
import type { RootScreenProps } from '../../../types/navigation/root';

export function PlayerScreen({ navigation }: RootScreenProps<'Player'>): ReactElement {
  const practice = usePlaybackStore((state) => state.practice);
  const shouldClose = useIsFocused() && practice === null;

  useEffect(() => {
    if (!shouldClose) {
      return;
    }
    const sessionId = takeFinishedSessionId();
    if (sessionId) {
      navigation.replace('PracticeFinished', { sessionId });
    } else {
      navigation.goBack();
    }
  }, [navigation, shouldClose]);

  // The scene alone stays on screen during the closing transition.
  return practice ? (
    <Player key={practice.session.id} playable={practice.playable} />
  ) : (
    <PondScene />
  );
}
