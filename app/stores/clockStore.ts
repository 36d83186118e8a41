import type { Day, Instant } from '@stillpond/contract/fields';
import { getLocalDay } from '@stillpond/contract/rules/days';
import { create } from 'zustand';

import { subscribeToForeground } from '../services/appLifecycle';
import { getServices } from '../services/appServices';
import type { Unsubscribe } from '../types/subscription';

const MINUTE_MS = 60_000;

interface ClockState {
  /** Updated once a minute. */
  now: Instant;
  today: Day;
  /** The local hour, from 0 to 23. */
  hour: number;
}

function createClockState(date: Date): ClockState {
  return { now: date.toISOString(), today: getLocalDay(date), hour: date.getHours() };
}

export const useClockStore = create(() => createClockState(new Date(0)));

/** Reads the clock itself, because the store stands still while timers are suspended. */
export function getToday(): Day {
  return getLocalDay(getServices().clock.now());
}

export function watchClock(): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateClock(): void {
    const now = getServices().clock.now();
    useClockStore.setState(createClockState(now));
    clearTimeout(timer);
    timer = setTimeout(updateClock, MINUTE_MS - (now.getTime() % MINUTE_MS));
  }

  updateClock();
  const unsubscribe = subscribeToForeground(updateClock);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
