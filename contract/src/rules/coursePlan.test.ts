import { describe, expect, it } from 'vitest';

import { getTrackWeek, listAssignedTrackIds, listAssignmentsForDay } from './coursePlan';

function buildAssignment(days, trackId, shorter = { kind: 'unguided', minutes: 3 }) {
  return { days, practice: { kind: 'track', trackId }, shorter };
}

const scan = buildAssignment('odd', 'scan', { kind: 'track', trackId: 'breath' });
const movement = buildAssignment('even', 'movement');
const breath = buildAssignment('daily', 'breath');
const courseWeek = { assignments: [scan, movement, breath] };

describe('listAssignmentsForDay', () => {
  it.each([
    [1, [scan, breath]],
    [2, [movement, breath]],
    [7, [scan, breath]],
  ])('selects the assignments of day %i', (dayOfWeek, expected) => {
    expect(listAssignmentsForDay(courseWeek, dayOfWeek)).toEqual(expected);
  });
});

describe('listAssignedTrackIds', () => {
  it('lists each track once, shorter choices included', () => {
    expect(listAssignedTrackIds(courseWeek)).toEqual(['scan', 'breath', 'movement']);
  });
});

describe('getTrackWeek', () => {
  const course = { plan: [{ assignments: [breath] }, courseWeek] };

  it("prefers the course's plan to the track's own week", () => {
    expect(getTrackWeek(course, { id: 'movement', week: 5 })).toBe(2);
  });

  it("returns the track's own week when the plan does not assign it", () => {
    expect(getTrackWeek(course, { id: 'walking', week: 5 })).toBe(5);
  });
});
