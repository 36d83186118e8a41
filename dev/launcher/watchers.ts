import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '@stillpond/server/paths';

import type { DevPorts } from './ports';

/** The child processes that rebuild the server, the console and the app on each edit. */
export class Watchers {
  private readonly children = new Set<ChildProcess>();
  private isStopping = false;

  /** `onExit` is told the name of a process that ended without being asked to. */
  constructor(private readonly onExit: (name: string) => void) {}

  startServer(settings: Record<string, string>): void {
    const args = ['watch', '--clear-screen=false', 'src/main.ts'];
    this.spawnTool('server', 'tsx', args, settings);
  }

  startConsole(): void {
    // Old files stay, so that an open console still loads during a rebuild.
    const args = ['build', '--watch', '--logLevel=error', '--no-emptyOutDir'];
    this.spawnTool('admin', 'vite', args);
  }

  startApp(ports: DevPorts): void {
    this.spawnTool('dev', 'expo', ['start', '--localhost', `--port=${ports.app}`], {
      EXPO_PUBLIC_API_URL: `http://localhost:${ports.api}`,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    });
  }

  async stop(): Promise<void> {
    this.isStopping = true;
    const exits = [...this.children].map((child) => once(child, 'exit'));
    for (const child of this.children) {
      child.kill();
    }
    await Promise.all(exits);
  }

  private spawnTool(
    workspace: string,
    tool: string,
    args: string[],
    environment: Record<string, string> = {},
  ): void {
    const child = spawn(process.execPath, [resolveExecutable(tool), ...args], {
      cwd: path.join(PROJECT_DIRECTORY, workspace),
      env: { ...process.env, ...environment },
    });
    this.children.add(child);
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk: Buffer) => {
        if (!this.isStopping) {
          process.stdout.write(chunk);
        }
      });
    }
    child.on('exit', () => {
      this.children.delete(child);
      if (!this.isStopping) {
        this.onExit(tool);
      }
    });
  }
}

/** The package's script itself, because a shell wrapper would not pass signals on. */
function resolveExecutable(packageName: string): string {
  const manifestPath = createRequire(import.meta.url).resolve(`${packageName}/package.json`);
  const { bin } = JSON.parse(readFileSync(manifestPath, 'utf8')) as {
    bin: string | Record<string, string>;
  };
  return path.join(manifestPath, '..', typeof bin === 'string' ? bin : String(bin[packageName]));
}
