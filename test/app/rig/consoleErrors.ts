import { format } from 'node:util';

/** Depends on timing: the navigators' and lists' own timers may fire between a test's steps. */
const ACT_WARNING = /not wrapped in act\(/;

/** Fails any test during which an error or a warning is logged, unless the test mocks `console`. */
export function failOnConsoleErrors() {
  let messages: string[] = [];

  beforeEach(() => {
    messages = [];
    for (const level of ['error', 'warn'] as const) {
      jest.spyOn(console, level).mockImplementation((...args) => messages.push(format(...args)));
    }
  });

  afterEach(() => {
    expect(messages.filter((message) => !ACT_WARNING.test(message))).toEqual([]);
  });
}
