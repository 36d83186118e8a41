import { once } from 'node:events';
import { createServer } from 'node:http';

import { html, type Html } from '@stillpond/server/platform/http/html';

import type { Mailbox, ReceivedMail } from './mailbox';

const LINK_PATTERN = /(https?:\/\/\S+)/;

/** Serves the received mail as a page, and as JSON at /mails. */
export async function serveMailboxPage(mailbox: Mailbox, port: number): Promise<void> {
  const server = createServer((request, response) => {
    if (request.url === '/mails') {
      response.setHeader('content-type', 'application/json').end(JSON.stringify(mailbox.mails));
    } else {
      response.setHeader('content-type', 'text/html').end(renderPage(mailbox.mails).markup);
    }
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
}

function renderPage(mails: ReceivedMail[]): Html {
  return html`<!doctype html>
    <html lang="en-GB">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <meta name="color-scheme" content="light dark" />
      <link rel="icon" href="data:," />
      <title>Stillpond mailbox (${mails.length})</title>
      <style>
        body {
          max-width: 44rem;
          margin: 0 auto;
          padding: 20px;
          font: 1rem/1.5 system-ui;
        }
        article {
          border-top: 1px solid gray;
        }
        pre {
          font: inherit;
          white-space: pre-wrap;
          overflow-wrap: anywhere;
        }
      </style>
      <main>
        <h1>Mailbox</h1>
        <p>Mail from the development server appears here as it arrives, and goes nowhere else.</p>
        ${mails.map(renderMail).reverse()}
      </main>
      <script>
        setInterval(async () => {
          const mails = await (await fetch('/mails')).json();
          if (mails.length !== document.querySelectorAll('article').length) location.reload();
        }, 1000);
      </script>
    </html>`;
}

function renderMail({ to, subject, text, receivedAt }: ReceivedMail): Html {
  const linkedText = text
    .split(LINK_PATTERN)
    .map((part) => (LINK_PATTERN.test(part) ? html`<a href="${part}">${part}</a>` : html`${part}`));
  return html`<article>
    <h2>${subject}</h2>
    <p>To ${to.join(', ')} at ${receivedAt.toLocaleTimeString()}</p>
    <pre>${linkedText}</pre>
  </article>`;
}
