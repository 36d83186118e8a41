// npm run dev [-- --reset] [-- --no-app]
import { parseArgs } from 'node:util';

import { parseConfig } from '@stillpond/server/platform/config';
import { OperatorError } from '@stillpond/server/platform/errors';
import { exitWithError } from '@stillpond/server/platform/exit';

import { Mailbox } from '../mailbox/mailbox';
import { serveMailboxPage } from '../mailbox/mailboxPage';
import { SAMPLE_CODES } from '../samples/addSampleData';
import { SAMPLE_MEMBER } from '../samples/members';
import { SAMPLE_GROUP_CODE, SAMPLE_OWNER } from '../samples/teaching';
import { prepareDevDatabase } from './devDatabase';
import { getDevPorts, type DevPorts } from './ports';
import { buildDevSettings } from './settings';
import { waitForUrl } from './waitForUrl';
import { Watchers } from './watchers';

const watchers = new Watchers((tool) => {
  stopWithError(new OperatorError(`${tool} stopped unexpectedly: its output above says why.`));
});

async function launchDevServers(): Promise<void> {
  const { values: flags } = parseArgs({
    options: { reset: { type: 'boolean' }, 'no-app': { type: 'boolean' } },
  });
  const hasApp = !flags['no-app'];
  const ports = await getDevPorts();
  const mailbox = await new Mailbox().start();
  await serveMailboxPage(mailbox, ports.mailbox);

  const settings = buildDevSettings(ports, mailbox.smtpUrl);
  console.log('Preparing the database…');
  await prepareDevDatabase(parseConfig(settings), flags);

  watchers.startServer(settings);
  watchers.startConsole();
  if (hasApp) {
    watchers.startApp(ports);
  }
  await waitForUrl(`http://127.0.0.1:${ports.api}/admin/`);
  if (hasApp) {
    await waitForUrl(`http://127.0.0.1:${ports.app}/status`);
  }
  printSummary(ports, hasApp);
}

function printSummary(ports: DevPorts, hasApp: boolean): void {
  console.log(`
Stillpond is running, and reloads on edits. Press Ctrl-C to stop.

  App      ${hasApp ? `http://localhost:${ports.app}` : 'not started'}
  Console  http://localhost:${ports.api}/admin
  API      http://localhost:${ports.api}
  Mailbox  http://localhost:${ports.mailbox}

  Access code    ${SAMPLE_CODES.oneCourse} (one course), ${SAMPLE_CODES.allCourses} (all three)
                 ${SAMPLE_GROUP_CODE} (a taught group)
  Member         ${SAMPLE_MEMBER.email} / ${SAMPLE_MEMBER.password}
  Console owner  ${SAMPLE_OWNER.email} / ${SAMPLE_OWNER.password}
`);
}

function stopWithError(error: unknown): void {
  void watchers.stop().then(() => exitWithError(error));
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => void watchers.stop().then(() => process.exit(0)));
}
launchDevServers().catch(stopWithError);
