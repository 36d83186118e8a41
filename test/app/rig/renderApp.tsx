import { setImmediate } from 'node:timers/promises';

import { createApp } from '@stillpond/app/App';
import { navigationRef } from '@stillpond/app/services/navigationRef';
import { startApp } from '@stillpond/app/startup/startApp';
import { joinWithCode } from '@stillpond/app/stores/enrolment';
import { act, configure, render } from '@testing-library/react-native';
import type { AppStateStatus } from 'react-native';

import { CODES } from '../../fakeServer/fixtures';
import { resetStores } from './stores';
import { emitAppState, emitLink } from './systemEvents';
import { createTestPhone, installTestPhone, type TestPhone } from './testPhone';

configure({ asyncUtilTimeout: 10_000 });

interface RenderOptions {
  server?: TestPhone['server'];
  phone?: TestPhone;
  /** False starts as a fresh install, on Welcome. */
  isJoined?: boolean;
  code?: string;
}

/** Runs `action`, then lets the doubles' promises settle and React draw the result. */
export async function actAndSettle(action: () => unknown = () => undefined) {
  await act(async () => {
    await action();
    await setImmediate();
  });
}

/** Leaves `phone` as it is after a first launch with `code`, without drawing any screen. */
export async function joinTestPhone(phone: TestPhone, code = CODES.oneCourse) {
  installTestPhone(phone);
  const stopApp = await startApp();
  await joinWithCode(code);
  await setImmediate();
  stopApp();
}

async function launchApp(phone: TestPhone) {
  resetStores();
  const App = createApp(phone);
  const view = render(<App />);
  await actAndSettle();
  return view;
}

export async function renderApp(options: RenderOptions = {}) {
  const { phone = createTestPhone(options.server), isJoined = true, code } = options;
  if (isJoined) {
    await joinTestPhone(phone, code);
  }
  let view = await launchApp(phone);

  return {
    phone,
    server: phone.server,
    navigate: (name: string, params?: object) =>
      actAndSettle(() => navigationRef.navigate(...([name, params] as never))),
    setAppState: (state: AppStateStatus) => actAndSettle(() => emitAppState(state)),
    setOnline: (isOnline: boolean) => actAndSettle(() => phone.network.setOnline(isOnline)),
    openLink: (url: string) => actAndSettle(() => emitLink(url)),
    /** Launches the app again with nothing but what the phone has stored. */
    async restart() {
      view.unmount();
      await setImmediate();
      view = await launchApp(phone);
    },
  };
}
