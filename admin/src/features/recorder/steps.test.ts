import { expect, test } from 'vitest';

import { findNextUnrecordedLine, listRecorderSteps } from './steps';

const take = new Blob(['take']);

function listLines(script: string, takes = new Map<string, Blob>()) {
  return listRecorderSteps(script, takes).filter((step) => step.type === 'speech');
}

function recordLine(script: string, index: number) {
  return new Map([[listLines(script)[index]!.takeKey, take]]);
}

test('a take stays with its line when a line is inserted before it', () => {
  const takes = recordLine('Arrive.\nBreathe.', 1);

  const lines = listLines('Welcome.\nArrive.\nBreathe.', takes);

  expect(lines.map((line) => line.take)).toEqual([undefined, undefined, take]);
});

test('a repeated line needs a take of its own', () => {
  const script = 'Breathe.\n[pause 5]\nBreathe.';

  expect(listLines(script, recordLine(script, 0)).map((line) => line.take)).toEqual([
    take,
    undefined,
  ]);
});

test('after the last line comes the first one that was skipped', () => {
  const script = 'One.\nTwo.\nThree.';

  expect(findNextUnrecordedLine(listLines(script, recordLine(script, 0)), 2)?.text).toBe('Two.');
});
