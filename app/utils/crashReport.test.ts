import { ApiError } from './apiError';
import { createCrashReport } from './crashReport';

const MARKER = 'my private words';

test('keeps the type and the stack frames', () => {
  const report = createCrashReport(new TypeError(MARKER), 'saveNote');

  expect(report).toMatchObject({ errorType: 'TypeError', operation: 'saveNote' });
  expect(report.stackFrames[0]).toContain('crashReport.test.ts');
});

test.each([
  ['a message', new Error(MARKER)],
  ['a message that looks like a stack frame', new Error(`Note\n    at ${MARKER} (notes.ts:1:2)`)],
  ['a name', Object.assign(new Error(), { name: MARKER })],
  ['a cause', new Error('Failed', { cause: new Error(MARKER) })],
  ["a server's message", new ApiError('invalid_request', { message: MARKER })],
  ['a thrown string', MARKER],
  ['a thrown object', { text: MARKER }],
])('drops text in %s', (_description, error) => {
  expect(JSON.stringify(createCrashReport(error, 'saveNote'))).not.toContain(MARKER);
});
