import { moderationRoutes, wordListRoutes } from '@stillpond/contract/routes/admin/moderation';

import { runChange, writeAuditEntry } from '../../../platform/admin/auditLog';
import { registerRoute } from '../../../platform/http/registerRoute';
import type { Server } from '../../../platform/server';
import { addWords, listWords, removeWord } from '../wordList';
import { removePost, restorePost } from './decisions';
import { listQueue } from './queries';
import { listSuspensions, setSuspended } from './suspensions';

const WORD_LIST_AUDIT_ENTRY = { action: 'changed', noun: 'setting', label: 'Word list' };

export function registerModerationRoutes(server: Server): void {
  registerQueueRoutes(server);
  registerSuspensionRoutes(server);
  registerWordListRoutes(server);
}

function registerQueueRoutes(server: Server): void {
  registerRoute(server, moderationRoutes.listQueue, ({ query }) => listQueue(server.db, query));
  registerRoute(server, moderationRoutes.restorePost, async ({ caller, params, body }) => {
    await runChange(server, caller, (context) => restorePost(context, params.id, body.editedAt));
    return {};
  });
  registerRoute(server, moderationRoutes.removePost, async ({ caller, params }) => {
    await runChange(server, caller, (context) => removePost(context, params.id));
    return {};
  });
}

function registerSuspensionRoutes(server: Server): void {
  registerRoute(server, moderationRoutes.listSuspensions, ({ query }) =>
    listSuspensions(server.db, query),
  );
  registerRoute(server, moderationRoutes.suspendMember, async ({ caller, params }) => {
    await runChange(server, caller, (context) => setSuspended(context, params.id, true));
    return {};
  });
  registerRoute(server, moderationRoutes.liftSuspension, async ({ caller, params }) => {
    await runChange(server, caller, (context) => setSuspended(context, params.id, false));
    return {};
  });
}

function registerWordListRoutes(server: Server): void {
  registerRoute(server, wordListRoutes.list, async () => ({ items: await listWords(server.db) }));
  registerRoute(server, wordListRoutes.add, ({ caller, body }) =>
    runChange(server, caller, async (context) => {
      await addWords(context.db, body.words);
      await writeAuditEntry(context, WORD_LIST_AUDIT_ENTRY);
      return {};
    }),
  );
  registerRoute(server, wordListRoutes.remove, ({ caller, params }) =>
    runChange(server, caller, async (context) => {
      await removeWord(context.db, params.id);
      await writeAuditEntry(context, WORD_LIST_AUDIT_ENTRY);
      return {};
    }),
  );
}
