import type { Clock } from '@stillpond/server/platform/clock';

/** Runs at the real rate from wherever a test has moved it. */
export class TestClock implements Clock {
  private offsetMs = 0;

  now() {
    return new Date(Date.now() + this.offsetMs);
  }

  advance(durationMs: number) {
    this.offsetMs += durationMs;
  }

  set(instant: Date | string) {
    this.offsetMs = new Date(instant).getTime() - Date.now();
  }

  reset() {
    this.offsetMs = 0;
  }
}
