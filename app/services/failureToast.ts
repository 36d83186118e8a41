import { getErrorMessage } from '../utils/errorMessage';
import { showErrorToast } from '../utils/toast';
import { reportError } from './crashService';

/** For work that a tap starts and nobody awaits. A failure is shown, and reported as `operation`. */
export function runWithFailureToast(task: Promise<unknown>, operation: string): void {
  task.catch((error: unknown) => {
    reportError(error, operation);
    showErrorToast(getErrorMessage(error));
  });
}
