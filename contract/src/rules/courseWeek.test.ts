import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { getCoursePosition, listWeekStartDates } from './courseWeek';
import { addDays } from './days';

const schedule = { startDate: '2027-01-05', weeks: 8, breaks: [] };
const scheduleWithBreak = { ...schedule, breaks: ['2027-01-19'] };

afterEach(() => vi.unstubAllEnvs());

describe('getCoursePosition', () => {
  it('returns week 1 before the start date', () => {
    expect(getCoursePosition(schedule, '2027-01-04')).toMatchObject({ phase: 'before', week: 1 });
  });

  it('returns day 2 of week 3 after 15 days', () => {
    expect(getCoursePosition(schedule, '2027-01-20')).toEqual({
      phase: 'during',
      week: 3,
      dayOfWeek: 2,
    });
  });

  it('caps the week after the last day', () => {
    expect(getCoursePosition(schedule, '2027-03-02')).toMatchObject({ phase: 'after', week: 8 });
  });

  it('counts a week that daylight saving shortens', () => {
    vi.stubEnv('TZ', 'Europe/London');

    expect(getCoursePosition({ ...schedule, startDate: '2027-03-22' }, '2027-03-29').week).toBe(2);
  });

  it('holds the preceding week during a break', () => {
    expect(getCoursePosition(scheduleWithBreak, '2027-01-21')).toEqual({
      phase: 'break',
      week: 2,
      dayOfWeek: 3,
    });
  });

  it('resumes the count after a break', () => {
    expect(getCoursePosition(scheduleWithBreak, '2027-01-26')).toEqual({
      phase: 'during',
      week: 3,
      dayOfWeek: 1,
    });
  });

  it('equals floor(elapsed days / 7) + 1, clamped, when there is no break', () => {
    const property = fc.property(
      fc.nat(3_000),
      fc.integer({ min: -30, max: 100 }),
      fc.integer({ min: 6, max: 8 }),
      fc.constantFrom('Europe/London', 'America/Santiago', 'Australia/Lord_Howe'),
      (startOffset, elapsedDays, weeks, timeZone) => {
        vi.stubEnv('TZ', timeZone);
        const startDate = addDays('2026-01-01', startOffset);
        const expectedWeek = Math.min(Math.max(Math.floor(elapsedDays / 7) + 1, 1), weeks);

        const position = getCoursePosition(
          { startDate, weeks, breaks: [] },
          addDays(startDate, elapsedDays),
        );

        expect(position.week).toBe(expectedWeek);
      },
    );
    fc.assert(property, { seed: 1 });
  });

  it('gives every week seven days, wherever the breaks fall', () => {
    const days = Array.from({ length: 120 }, (_, index) => addDays(schedule.startDate, index));
    const property = fc.property(fc.subarray(days, { maxLength: 8 }), (breaks) => {
      const taughtWeeks = days
        .map((day) => getCoursePosition({ ...schedule, breaks }, day))
        .filter(({ phase }) => phase === 'during')
        .map(({ week }) => week);

      expect(taughtWeeks).toEqual(
        Array.from({ length: 56 }, (_, index) => Math.floor(index / 7) + 1),
      );
    });
    fc.assert(property, { seed: 1, numRuns: 20 });
  });
});

describe('listWeekStartDates', () => {
  it('skips the week of a break', () => {
    expect(listWeekStartDates(scheduleWithBreak).slice(0, 3)).toEqual([
      '2027-01-05',
      '2027-01-12',
      '2027-01-26',
    ]);
  });
});
