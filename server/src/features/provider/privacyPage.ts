import type { Provider } from '@stillpond/contract/records/provider';

import { html, renderMarkdown, type Html } from '../../platform/http/html';

export function renderPrivacyNotice({ name, contactEmail, privacyMarkdown }: Provider): Html {
  return html`
    <p class="muted">From ${name}</p>
    ${renderMarkdown(privacyMarkdown)}
    <div class="card">
      ${contactEmail && html`<p>Write to <a href="mailto:${contactEmail}">${contactEmail}</a>.</p>`}
      <p>You can also <a href="/delete-account">delete your account</a> without the app.</p>
    </div>
  `;
}
