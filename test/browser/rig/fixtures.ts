import { type BrowserContextOptions, expect, type Page, test as baseTest } from '@playwright/test';
import { CONTENT_LIST_NAMES, contentRoutes } from '@stillpond/contract/routes/content';

import { signInAsStaff } from '../../server/rig/callers';
import type { TestServer } from '../../server/rig/testServer';
import { type Backend, startBackend, startEmptyBackend } from './backend';
import { collectConsoleErrors } from './consoleErrors';
import { getAppUrl, joinWithCode } from './phone';

const PHONE_VIEWPORT = { width: 375, height: 812 };
const CONSOLE_VIEWPORT = { width: 1280, height: 800 };

interface PhoneOptions extends BrowserContextOptions {
  server?: Pick<TestServer, 'url'>;
  /** The default is a new code for one course. Null stays on Welcome. */
  code?: string | null;
  /** The instant from which the phone's clock runs. `page.clock` moves it later. */
  time?: string;
}

interface ConsoleOptions extends BrowserContextOptions {
  server?: TestServer;
  /** The default is `owner`. Null stays signed out. */
  role?: 'owner' | 'facilitator' | null;
}

interface Fixtures {
  /** Opens a page in a browser profile of its own. Its console errors fail the test. */
  openPage: (options?: BrowserContextOptions) => Promise<Page>;
  openPhone: (options?: PhoneOptions) => Promise<Page>;
  openConsole: (options?: ConsoleOptions) => Promise<Page>;
  /** A guest on Home, in week 1 of `backend.course`. */
  phone: Page;
  secondPhone: Page;
  /** The console, signed in as an owner. */
  consolePage: Page;
  /** A server of this test's own, with nothing in its database. */
  emptyBackend: TestServer;
}

/** Lets a test cut the network as soon as its phone has joined. */
function waitForContent(phone: Page, serverUrl: string) {
  return Promise.all(
    CONTENT_LIST_NAMES.map(async (name) => {
      const response = await phone.waitForResponse(serverUrl + contentRoutes[name].path);
      await response.finished();
    }),
  );
}

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern. */
export const test = baseTest.extend<Fixtures, { backend: Backend }>({
  backend: [
    async ({}, use) => {
      const backend = await startBackend();
      await use(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],

  async emptyBackend({}, use) {
    const server = await startEmptyBackend();
    await use(server);
    await server.stop();
  },

  async openPage({ browser }, use) {
    const consoleErrors: string[] = [];
    const pages: Page[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      collectConsoleErrors(context, consoleErrors);
      const page = await context.newPage();
      pages.push(page);
      return page;
    });
    for (const page of pages) {
      if (!page.isClosed()) {
        await page.unrouteAll({ behavior: 'ignoreErrors' });
      }
      await page.context().close();
    }
    expect(consoleErrors, "the browser's console").toEqual([]);
  },

  async openPhone({ backend, openPage }, use) {
    await use(async ({ server = backend, code, time, ...options } = {}) => {
      const phone = await openPage({ baseURL: getAppUrl(), viewport: PHONE_VIEWPORT, ...options });
      await phone.addInitScript((apiUrl) => localStorage.setItem('apiUrl', apiUrl), server.url);
      if (time) {
        await phone.clock.install({ time });
      }
      await phone.goto('/');
      if (code !== null) {
        const accessCode = code ?? (await backend.createCode());
        await Promise.all([waitForContent(phone, server.url), joinWithCode(phone, accessCode)]);
      }
      return phone;
    });
    backend.clock.reset();
  },

  async openConsole({ backend, openPage }, use) {
    await use(async ({ server = backend, role = 'owner', ...options } = {}) => {
      const page = await openPage({ baseURL: server.url, viewport: CONSOLE_VIEWPORT, ...options });
      if (role) {
        await page.context().addCookies([(await signInAsStaff(server, { role })).cookie]);
      }
      await page.goto('/admin/');
      return page;
    });
    backend.clock.reset();
  },

  phone: async ({ openPhone }, use) => use(await openPhone()),
  secondPhone: async ({ openPhone }, use) => use(await openPhone()),
  consolePage: async ({ openConsole }, use) => use(await openConsole()),
});

export { expect };
