import type { CrashReport } from '../types/device';
import { ApiError } from './apiError';

const IDENTIFIER = /^\w{1,60}$/;
const STACK_FRAME = /^\s+at .+:\d+:\d+\)?$/;

function getErrorType(error: Error): string {
  if (error instanceof ApiError) {
    return `ApiError ${error.code}`;
  }
  return IDENTIFIER.test(error.name) ? error.name : 'Error';
}

/** A stack starts with the message, whose lines may themselves look like frames. */
function listStackFrames({ stack = '', message }: Error): string[] {
  const messageLines = message.split('\n');
  return stack
    .split('\n')
    .slice(messageLines.length)
    .filter((line) => STACK_FRAME.test(line));
}

/** Keeps where an error happened, and drops everything that it says. */
export function createCrashReport(error: unknown, operation: string): CrashReport {
  if (!(error instanceof Error)) {
    return { errorType: typeof error, operation, stackFrames: [] };
  }
  return { errorType: getErrorType(error), operation, stackFrames: listStackFrames(error) };
}
