import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { readEnvironment } from '@stillpond/server/platform/config';
import { OperatorError } from '@stillpond/server/platform/errors';

export interface DevPorts {
  api: number;
  app: number;
  mailbox: number;
}

/** @throws OperatorError if one of the ports cannot be used. */
export async function getDevPorts(): Promise<DevPorts> {
  return {
    api: await getAvailablePort('PORT', 4000),
    app: await getAvailablePort('APP_PORT', 8081),
    mailbox: await getAvailablePort('MAILBOX_PORT', 4025),
  };
}

export function findFreePort(): Promise<number> {
  return probePort(0);
}

async function getAvailablePort(variable: string, defaultPort: number): Promise<number> {
  const port = readEnvironment()[variable] ?? defaultPort;
  return probePort(Number(port)).catch(() => {
    throw new OperatorError(
      `Port ${port} is not free: stop what is using it, or set ${variable} to another port.`,
    );
  });
}

async function probePort(port: number): Promise<number> {
  const listener = createServer().listen(port, '127.0.0.1');
  await once(listener, 'listening');
  const address = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return address.port;
}
