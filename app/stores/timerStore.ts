import { create } from 'zustand';

import { runInBackground } from '../services/crashService';
import { openStoredValue } from '../services/storage/appStorage';
import { type Timer, timerSchema } from '../types/playback';

const storedTimer = openStoredValue('timer', timerSchema);

/** The timer as it was last set. */
export const useTimerStore = create<Timer>(() => ({
  kind: 'timer',
  minutes: 10,
  intervalMinutes: null,
}));

export async function loadTimer(): Promise<void> {
  useTimerStore.setState((await storedTimer.read()) ?? {});
}

/** Turns interval bells off when none would ring before the closing bell. */
export function updateTimer(changes: Partial<Timer>): void {
  const { minutes, intervalMinutes } = { ...useTimerStore.getState(), ...changes };
  const hasIntervalBell = intervalMinutes !== null && intervalMinutes < minutes;
  useTimerStore.setState({ minutes, intervalMinutes: hasIntervalBell ? intervalMinutes : null });
  runInBackground(storedTimer.write(useTimerStore.getState()), 'saveTimer');
}
