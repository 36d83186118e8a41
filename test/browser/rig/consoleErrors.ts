import type { BrowserContext } from '@playwright/test';

/** Chromium logs these itself for every refused or cut request, which tests cause on purpose. */
const NETWORK_MESSAGE = /^(Failed to load resource|WebSocket connection to .* failed)/;

/** Appends each error, warning and uncaught exception of `context`'s pages to `messages`. */
export function collectConsoleErrors(context: BrowserContext, messages: string[]) {
  context.on('weberror', (webError) =>
    messages.push(webError.error().stack ?? String(webError.error())),
  );
  context.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !NETWORK_MESSAGE.test(message.text())) {
      messages.push(message.text());
    }
  });
}
