import type { FastifyReply } from 'fastify';

import { html, type Html } from './html';

const STYLES = html`<style>
  :root {
    color-scheme: light dark;
    --page: #ffffff;
    --sunken: #f7f7f4;
    --text: #26262a;
    --muted: #5e6066;
    --link: #85510b;
    --outline: #85878c;
    --danger: #b3382c;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --page: #141f2d;
      --sunken: #1d2b3c;
      --text: #f4f1ea;
      --muted: #aeb9c6;
      --link: #ffc86e;
      --outline: #7c8ca0;
      --danger: #ff9c90;
    }
  }
  @font-face {
    font-family: 'Patrick Hand';
    src: url('/public/title.woff2');
    font-display: swap;
  }
  * {
    box-sizing: border-box;
  }
  body {
    max-width: 40rem;
    margin: 0 auto;
    padding: 20px 20px 48px;
    background: var(--page);
    color: var(--text);
    font:
      1.0625rem/1.6 system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  header,
  h1,
  h2 {
    font:
      400 1.5rem/1.2 'Patrick Hand',
      system-ui,
      sans-serif;
  }
  header {
    display: flex;
    align-items: center;
    gap: 8px;
  }
  h1 {
    margin: 32px 0 12px;
    font-size: 2.25rem;
  }
  h2 {
    margin: 32px 0 8px;
  }
  a {
    color: var(--link);
  }
  label {
    display: block;
    margin: 16px 0 4px;
    font-weight: 600;
  }
  input,
  .button {
    width: 100%;
    min-height: 54px;
    padding: 12px 16px;
    border: 1px solid var(--outline);
    border-radius: 12px;
    background: none;
    color: inherit;
    font: inherit;
  }
  .button {
    display: block;
    margin-top: 16px;
    font-weight: 600;
    text-align: center;
    text-decoration: none;
    cursor: pointer;
  }
  .button.primary {
    border-color: transparent;
    background: #f9ae3f;
    color: #2b2117;
  }
  .card {
    margin: 16px 0;
    padding: 4px 20px;
    border-radius: 14px;
    background: var(--sunken);
  }
  .muted {
    color: var(--muted);
  }
  .danger {
    border-color: var(--danger);
    color: var(--danger);
  }
</style>`;

/** Sends a public web page. It has no script, and `title` is also its heading. */
export function sendPage(reply: FastifyReply, title: string, content: Html): FastifyReply {
  const page = html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Stillpond</title>
        <link rel="icon" href="/public/icon.svg" />
        ${STYLES}
      </head>
      <body>
        <header><img src="/public/icon.svg" alt="" width="40" height="40" />Stillpond</header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;
  return reply.type('text/html; charset=utf-8').send(page.markup);
}
