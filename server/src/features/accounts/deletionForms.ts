import { MAILED_CODE_MINUTES } from '@stillpond/contract/routes/accounts';

import { html, type Html } from '../../platform/http/html';

export const DELETION_PATH = '/delete-account';
export const CONFIRMATION_PATH = '/delete-account/confirm';

function renderError(message: string | null): Html | null {
  return message === null ? null : html`<p class="danger" role="alert">${message}</p>`;
}

export function renderEmailForm(email = '', errorMessage: string | null = null): Html {
  return html`
    <p>You can do this here, or in the app under Settings, then Account.</p>
    <div class="card">
      <p>
        We delete your e-mail address, your name, your backed-up journal and practice history, and
        your Contact messages. Your community posts stay, shown as “Former member”.
      </p>
      <p>Whatever is on your phone stays there until you remove the app.</p>
    </div>
    <form method="post" action="${DELETION_PATH}">
      <label for="email">E-mail address</label>
      <input id="email" name="email" type="email" autocomplete="email" value="${email}" required />
      ${renderError(errorMessage)}
      <button class="button primary">Send me a code</button>
    </form>
  `;
}

export function renderCodeForm(challengeId: string, errorMessage: string | null = null): Html {
  return html`
    <p>
      If that address has an account, we have sent it a six-digit code. The code works for
      ${MAILED_CODE_MINUTES} minutes. Deleting cannot be undone.
    </p>
    <form method="post" action="${CONFIRMATION_PATH}">
      <input name="challengeId" type="hidden" value="${challengeId}" />
      <label for="code">Code</label>
      <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required />
      ${renderError(errorMessage)}
      <button class="button danger">Delete my account</button>
    </form>
    <p><a href="${DELETION_PATH}">Ask for a new code</a></p>
  `;
}

export function renderFarewell(): Html {
  return html`<p>Thank you for practising with us. You are welcome back at any time.</p>`;
}
