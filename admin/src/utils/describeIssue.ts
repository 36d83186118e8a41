import type { z } from 'zod';

const REQUIRED_MESSAGE = 'Please fill this in.';

/** Replaces zod's default messages. A message that the schema sets takes precedence. */
export function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'invalid_value') {
    return 'Please choose one.';
  }
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return REQUIRED_MESSAGE;
  }
  if (issue.code === 'invalid_type' && issue.expected === 'int') {
    return 'Please use a whole number.';
  }
  if (issue.code === 'too_small') {
    return describeMinimum(issue.origin, Number(issue.minimum));
  }
  if (issue.code === 'too_big') {
    return describeMaximum(issue.origin, Number(issue.maximum));
  }
  return 'Please check this.';
}

function describeMinimum(origin: string, minimum: number): string {
  if (origin === 'string') {
    return `Please use at least ${minimum} characters.`;
  }
  if (origin === 'array') {
    return `Please add at least ${minimum === 1 ? 'one' : minimum}.`;
  }
  return `Please use ${minimum} or more.`;
}

function describeMaximum(origin: string, maximum: number): string {
  if (origin === 'string') {
    return `Please use ${maximum} characters or fewer.`;
  }
  if (origin === 'array') {
    return `Please keep to ${maximum} or fewer.`;
  }
  return `Please use ${maximum} or less.`;
}
