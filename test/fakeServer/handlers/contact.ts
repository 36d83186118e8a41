import { type ContactMessage, contactMessageSchema } from '@stillpond/contract/records/contact';
import { contactRoutes } from '@stillpond/contract/routes/contact';

import type { FakeServer } from '../FakeServer';
import { createTestId, TEST_NOW } from '../fixtures';

const OPEN_MESSAGE = {
  userId: null,
  category: 'practice',
  body: 'Should I sit up?',
  createdAt: TEST_NOW,
  status: 'open',
  reply: null,
  answeredAt: null,
  answeredBy: null,
  replyUnread: false,
};

/** Returns the state that tests may read and change. */
export function registerContactHandlers(server: FakeServer) {
  const messages = new Map<string, ContactMessage>();

  function saveMessage(fields: object = {}) {
    const message = contactMessageSchema.parse({ id: createTestId(), ...OPEN_MESSAGE, ...fields });
    messages.set(message.id, message);
    server.unreadAnswerCount = [...messages.values()].filter((item) => item.replyUnread).length;
    return message;
  }

  function answerMessage(message: ContactMessage, reply: string) {
    saveMessage({ ...message, reply, status: 'answered', answeredAt: TEST_NOW, replyUnread: true });
  }

  server.handle(contactRoutes.list, ({ caller }) => {
    const userId = caller.member?.id ?? null;
    return { items: [...messages.values()].filter((item) => item.userId === userId).reverse() };
  });
  server.handle(contactRoutes.send, ({ body, caller }) =>
    saveMessage({ ...body, userId: caller.member?.id ?? null }),
  );
  server.handle(contactRoutes.markRead, ({ params }) => {
    saveMessage({ ...messages.get(params.id), replyUnread: false });
    return {};
  });

  return { messages, saveMessage, answerMessage };
}
