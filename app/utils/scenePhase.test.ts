import { getScenePhase } from './scenePhase';

test.each([
  [5, 'night'],
  [6, 'day'],
  [16, 'day'],
  [17, 'dusk'],
  [21, 'night'],
])('at hour %d the scene is %s', (hour, expected) => {
  expect(getScenePhase(hour)).toBe(expected);
});
