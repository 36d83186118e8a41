import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const execFileAsync = promisify(execFile);

/** Runs `program` from PATH and returns its stderr, where ffmpeg prints measurements. */
export async function runProgram(program: string, args: string[]): Promise<string> {
  try {
    const { stderr } = await execFileAsync(program, args);
    return stderr;
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ENOENT') {
      throw new Error(`${program} is not on PATH. See "Requirements" in docs/recordings.md.`, {
        cause: error,
      });
    }
    throw error;
  }
}
