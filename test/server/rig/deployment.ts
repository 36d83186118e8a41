import { onTestFinished, inject } from 'vitest';

import { createSandbox } from '../../../dev/launcher/sandbox';
import { ServerProcess } from '../../../dev/launcher/serverProcess';
import { Factory } from '../../../dev/samples/factory';
import { TestClient } from './client';
import { TEST_SETTINGS } from './testServer';

/** For one test: a sandbox on which it starts, signals and kills real server processes. */
export async function createDeployment() {
  const sandbox = await createSandbox(inject('templateDatabase'));
  onTestFinished(sandbox.destroy);
  const url = sandbox.config.publicUrl;

  function spawnServer(changes: Record<string, string> = {}, command?: [string, ...string[]]) {
    const serverProcess = new ServerProcess(
      { ...sandbox.settings, ...TEST_SETTINGS, ...changes },
      command,
    );
    onTestFinished(() => serverProcess.stop('SIGKILL'));
    return serverProcess;
  }

  return {
    ...sandbox,
    url,
    factory: new Factory(sandbox),
    stranger: new TestClient(url),
    spawnServer,
  };
}
