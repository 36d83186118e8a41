import { ApiError, hasErrorCode } from '../utils/apiError';
import { createCrashReport } from '../utils/crashReport';
import { getServices } from './appServices';

/** Lost connections and the server's refusals are ordinary, and the server logs its own faults. */
function isExpectedError(error: unknown): boolean {
  return error instanceof ApiError && !hasErrorCode(error, 'invalid_request', 'invalid_response');
}

/** `operation` must be a constant. The error's message is never sent. */
export function reportError(error: unknown, operation: string): void {
  if (!isExpectedError(error)) {
    getServices().crashReporter.sendReport(createCrashReport(error, operation));
  }
}

/** For work that nobody awaits, so that its failure is still reported. */
export function runInBackground(task: Promise<unknown>, operation: string): void {
  task.catch((error: unknown) => reportError(error, operation));
}
