import { LIMITS } from '@stillpond/contract/limits';
import type { Provider } from '@stillpond/contract/records/provider';
import { z } from 'zod';

import { html, type Html } from '../../platform/http/html';
import { sendPage } from '../../platform/http/page';
import type { Server } from '../../platform/server';
import { getProvider } from '../provider/provider';

const JOIN_PATH = '/join';

const joinQuerySchema = z.object({
  code: z.string().trim().min(1).max(LIMITS.accessCodeLength.max).nullable().catch(null),
});

/** The code is in the query string, which is never logged. */
export function getJoinUrl(publicUrl: string, code: string): string {
  return `${publicUrl}${JOIN_PATH}?code=${encodeURIComponent(code)}`;
}

/** The page repeats the code without looking it up, so it cannot be used to test guesses. */
export function registerJoinPage({ db, http }: Server): void {
  http.get(JOIN_PATH, { config: { access: 'open' } }, async (request, reply) => {
    const { code } = joinQuerySchema.parse(request.query);
    const provider = await getProvider(db);
    const content = html`
      <img
        src="/public/pond.svg"
        alt=""
        style="width: 100%; aspect-ratio: 36 / 11; border-radius: 14px"
      />
      <p class="muted">
        Your recordings, readings and a private journal, in one free app. You do not need an
        account.
      </p>
      <h2>1. Get the app</h2>
      ${renderStoreLinks(provider)}
      <h2>2. Open it with your code</h2>
      ${renderCode(code)} ${renderFooter(provider)}
    `;
    return sendPage(reply.header('x-robots-tag', 'noindex'), 'Welcome to your course', content);
  });
}

function renderStoreLinks({ appStoreUrl, playStoreUrl }: Provider): Html {
  if (!appStoreUrl && !playStoreUrl) {
    return html`<p>
      If Stillpond is not on your phone yet, your teacher can tell you where to get it.
    </p>`;
  }
  return html`
    ${appStoreUrl && html`<a class="button" href="${appStoreUrl}">App Store, for iPhone</a>`}
    ${playStoreUrl && html`<a class="button" href="${playStoreUrl}">Google Play, for Android</a>`}
  `;
}

function renderCode(code: string | null): Html {
  if (code === null) {
    return html`<p>Open the app and enter the code that your teacher gave you.</p>`;
  }
  return html`
    <a class="button primary" href="stillpond://join?code=${encodeURIComponent(code)}">
      Open the app
    </a>
    <div class="card" style="text-align: center">
      <p class="muted" style="margin-bottom: 0">If nothing opens, enter this code in the app</p>
      <p style="margin: 0 0 12px; font-size: 1.75rem; letter-spacing: 0.08em; user-select: all">
        <strong>${code}</strong>
      </p>
    </div>
  `;
}

function renderFooter({ name, contactEmail }: Provider): Html {
  const contactLink = contactEmail && html` · <a href="mailto:${contactEmail}">Ask for help</a>`;
  return html`<p class="muted">
    ${name}<br /><a href="/privacy">Privacy notice</a>${contactLink}
  </p>`;
}
