import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '@stillpond/server/paths';

import { waitForUrl } from './waitForUrl';

const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server', 'dist');
export const SERVER_COMMAND = [process.execPath, path.join(BUILD_DIRECTORY, 'main.js')] as const;

/** The built server in a process of its own, for tests and benchmarks. */
export class ServerProcess {
  readonly url: string;
  readonly child: ChildProcess;
  /** Resolves with the exit code, or with null after SIGKILL. */
  readonly exited: Promise<number | null>;
  output = '';

  constructor(
    settings: Record<string, string>,
    [program, ...args]: readonly [string, ...string[]] = SERVER_COMMAND,
  ) {
    this.url = `http://127.0.0.1:${String(settings.PORT)}`;
    // Neither the developer's environment nor their .env file reaches the server.
    this.child = spawn(program, args, { env: settings, cwd: BUILD_DIRECTORY });
    this.exited = once(this.child, 'close').then(() => this.child.exitCode);
    for (const stream of [this.child.stdout, this.child.stderr]) {
      stream?.setEncoding('utf8').on('data', (text: string) => (this.output += text));
    }
  }

  async waitUntilHealthy(): Promise<this> {
    const controller = new AbortController();
    void this.exited.then(() => controller.abort(new Error(`Server exited: ${this.output}`)));
    await waitForUrl(`${this.url}/health`, controller.signal);
    return this;
  }

  stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    this.child.kill(signal);
    return this.exited;
  }
}
