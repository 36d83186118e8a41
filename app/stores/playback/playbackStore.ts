import { isSessionCompleted } from '@stillpond/contract/rules/listening';
import { create } from 'zustand';

import type { ActivePractice, MediaFailure, PlaybackStatus } from '../../types/playback';
import { createListeningMeter, type ListeningMeter } from '../../utils/practice/listeningMeter';
import { getPlayableDurationSec } from '../../utils/practice/playable';

export interface PlaybackState {
  practice: ActivePractice | null;
  status: PlaybackStatus;
  /** Why playback paused by itself. */
  failure: MediaFailure | null;
  positionSec: number;
  meter: ListeningMeter;
  /** Identifies the source that is loading or loaded. Null when there is none. */
  loadId: string | null;
  /** Whether audio has played since the last load that the user started. */
  hasPlayed: boolean;
  /** A session whose finish screen has not been shown yet. */
  finishedSessionId: string | null;
}

/** Changes twice a second during playback, so components must select only what they show. */
export const usePlaybackStore = create<PlaybackState>(() => ({
  practice: null,
  status: 'paused',
  failure: null,
  positionSec: 0,
  meter: createListeningMeter(0),
  loadId: null,
  hasPlayed: false,
  finishedSessionId: null,
}));

export function selectDurationSec({ practice }: PlaybackState): number {
  return practice ? getPlayableDurationSec(practice.playable) : 0;
}

export function selectElapsedSec({ positionSec }: PlaybackState): number {
  return Math.floor(positionSec);
}

export function selectRemainingSec(state: PlaybackState): number {
  return selectDurationSec(state) - selectElapsedSec(state);
}

export function selectIsCompleted(state: PlaybackState): boolean {
  const { practice, meter } = state;
  return practice !== null && isSessionCompleted(meter.listenedSec, selectDurationSec(state));
}
