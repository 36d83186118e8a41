import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';

const MAIL_TIMEOUT_MS = 30_000;

export interface ReceivedMail {
  to: string[];
  subject: string;
  text: string;
  receivedAt: Date;
}

/** An SMTP server on loopback that keeps every mail in memory and forwards none. */
export class Mailbox {
  readonly mails: ReceivedMail[] = [];
  private readonly takenMails = new Set<ReceivedMail>();
  private readonly events = new EventEmitter().setMaxListeners(0);
  private server?: SMTPServer;
  private port = 0;

  get smtpUrl(): string {
    return `smtp://127.0.0.1:${this.port}`;
  }

  /** Listens on a free port, and after a `stop` on the same one again. */
  async start(): Promise<this> {
    this.server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onData: (stream, session, done) => {
        this.receiveMail(stream, session).then(() => done(), done);
      },
    });
    // A sender that is killed resets its connection, which must not end this process.
    this.server.on('error', () => undefined);
    const listener = this.server.listen(this.port, '127.0.0.1');
    await once(listener, 'listening');
    this.port = (listener.address() as AddressInfo).port;
    return this;
  }

  stop(): Promise<void> {
    return new Promise((resolve) => this.server?.close(resolve));
  }

  /** Waits for the oldest mail to `recipient` that no earlier call has returned. */
  async takeMail(recipient: string): Promise<ReceivedMail> {
    const signal = AbortSignal.timeout(MAIL_TIMEOUT_MS);
    for (;;) {
      const mail = this.mails.find((m) => m.to.includes(recipient) && !this.takenMails.has(m));
      if (mail) {
        this.takenMails.add(mail);
        return mail;
      }
      await once(this.events, 'mail', { signal });
    }
  }

  private async receiveMail(
    stream: SMTPServerDataStream,
    session: SMTPServerSession,
  ): Promise<void> {
    const { subject = '', text = '' } = await simpleParser(stream);
    const to = session.envelope.rcptTo.map(({ address }) => address);
    this.mails.push({ to, subject, text, receivedAt: new Date() });
    this.events.emit('mail');
  }
}
