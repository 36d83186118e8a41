import { setImmediate } from 'node:timers/promises';

import { startApp } from '@stillpond/app/startup/startApp';
import { beginPractice } from '@stillpond/app/stores/playback/activePractice';
import { practiceSessionStore } from '@stillpond/app/stores/recordStores';
import type { Track } from '@stillpond/contract/records/content';

import { pressControl } from '../rig/controls';
import { joinTestPhone, renderApp } from '../rig/renderApp';
import { resetStores } from '../rig/stores';
import { createTestPhone } from '../rig/testPhone';

/** Runs a joined app without its screens around each test of the calling file. */
export function setUpHeadlessApp() {
  let stopApp: () => void;

  async function launchApp() {
    resetStores();
    stopApp = await startApp();
    await setImmediate();
  }

  const app = {
    phone: createTestPhone(),
    /** Relaunches with none of the writes that an orderly shutdown makes. */
    async killAndRelaunch() {
      await setImmediate();
      const { rows } = app.phone.keyValueStore;
      const rowsAtKill = new Map(rows);
      stopApp();
      await setImmediate();
      rows.clear();
      rowsAtKill.forEach((value, key) => rows.set(key, value));
      await launchApp();
    },
  };

  beforeEach(async () => {
    app.phone = createTestPhone();
    await joinTestPhone(app.phone);
    await launchApp();
  });

  afterEach(async () => {
    stopApp();
    await setImmediate();
  });

  return app;
}

export async function playTrack(track: Track) {
  beginPractice({ kind: 'track', track });
  await setImmediate();
}

export async function listSessions() {
  await setImmediate();
  await practiceSessionStore.load();
  return practiceSessionStore.getState().listRecords();
}

export async function renderPracticeTab(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await pressControl('tab', 'Practice');
  return app;
}
