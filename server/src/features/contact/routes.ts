import { inboxRoutes } from '@stillpond/contract/routes/admin/inbox';
import { contactRoutes } from '@stillpond/contract/routes/contact';

import { runChange } from '../../platform/admin/auditLog';
import { HOUR_MS } from '../../platform/clock';
import { getClientAddress } from '../../platform/http/clientAddress';
import { registerRoute } from '../../platform/http/registerRoute';
import type { Server } from '../../platform/server';
import { consumeAttempt, type Throttle } from '../../platform/throttle';
import { answerMessage, getInboxMessage, listInbox, setMessageClosed } from './inbox';
import { listMessages, sendMessage } from './messages';
import { toSender } from './senders';
import { markAnswerRead } from './unreadAnswers';

export const SENDER_THROTTLE: Throttle = { name: 'contact-sender', limit: 30, windowMs: HOUR_MS };
/** A guest can make new installs, so the network address is limited as well. */
const ADDRESS_THROTTLE: Throttle = { name: 'contact-address', limit: 600, windowMs: HOUR_MS };

export function registerContactRoutes(server: Server): void {
  registerSenderRoutes(server);
  registerInboxRoutes(server);
}

function registerSenderRoutes(server: Server): void {
  const { clock, config } = server;

  registerRoute(server, contactRoutes.list, ({ caller, query }) =>
    listMessages(server.db, toSender(caller), query.cursor),
  );
  registerRoute(server, contactRoutes.send, async ({ caller, body, request }) => {
    const sender = { ...toSender(caller), groupId: caller.code.groupId };
    await consumeAttempt(server, SENDER_THROTTLE, String(sender.memberId ?? sender.installId));
    await consumeAttempt(server, ADDRESS_THROTTLE, getClientAddress(request));
    return server.db
      .transaction()
      .execute((db) => sendMessage({ db, clock, config }, sender, body));
  });
  registerRoute(server, contactRoutes.markRead, async ({ caller, params }) => {
    await markAnswerRead(server.db, caller, params.id);
    return {};
  });
}

function registerInboxRoutes(server: Server): void {
  const { db, config } = server;

  registerRoute(server, inboxRoutes.list, ({ query }) => listInbox(db, query));
  registerRoute(server, inboxRoutes.get, ({ params }) => getInboxMessage(db, params.id));
  registerRoute(server, inboxRoutes.answer, async ({ caller, params: { id }, body }) => {
    await runChange(server, caller, (context) => answerMessage({ ...context, config }, id, body));
    return getInboxMessage(db, id);
  });
  registerRoute(server, inboxRoutes.setClosed, async ({ caller, params: { id }, body }) => {
    await runChange(server, caller, (context) => setMessageClosed(context, id, body.closed));
    return getInboxMessage(db, id);
  });
}
