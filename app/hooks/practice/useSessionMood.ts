import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { runInBackground } from '../../services/crashService';
import { readSessionMood, saveSessionMood } from '../../stores/sessionNote';
import { getErrorMessage } from '../../utils/errorMessage';
import { showErrorToast } from '../../utils/toast';

interface SessionMood {
  /** The mood that is stored, so a failed save never looks saved. */
  mood: number | null;
  /** Choosing the stored mood again clears it. */
  toggleMood: (mood: number) => void;
}

export function useSessionMood(sessionId: string): SessionMood {
  const [mood, setMood] = useState<number | null>(null);

  // The note editor can change the mood.
  useFocusEffect(
    useCallback(() => {
      runInBackground(readSessionMood(sessionId).then(setMood), 'readSessionMood');
    }, [sessionId]),
  );

  function toggleMood(chosenMood: number): void {
    const newMood = chosenMood === mood ? null : chosenMood;
    saveSessionMood(sessionId, newMood).then(
      () => setMood(newMood),
      (error: unknown) => showErrorToast(getErrorMessage(error)),
    );
  }

  return { mood, toggleMood };
}
