import { noteStore } from '@stillpond/app/stores/recordStores';
import { fireEvent, screen } from '@testing-library/react-native';

import { createNoteInput } from '../../fakeServer/personalRecords';
import { pressControl } from '../rig/controls';
import { actAndSettle, renderApp } from '../rig/renderApp';

export type TestApp = Awaited<ReturnType<typeof renderApp>>;

export const NOTE_FIELD = 'Your reflection';
export const COMMENT_FIELD = 'What would you like to remember? (optional)';

export async function openJournal(app: TestApp, view?: 'Reviews' | 'Progress') {
  await app.navigate('Tabs', { screen: 'Journal' });
  if (view) {
    await pressControl('tab', view);
  }
}

export async function renderJournal(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await openJournal(app);
  return app;
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function typeText(label: string, text: string) {
  return actAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function storeNote(fields = {}) {
  const note = createNoteInput(fields);
  await actAndSettle(() => noteStore.save(note));
  return note;
}

export async function listNotes() {
  await actAndSettle(noteStore.load);
  return noteStore.getState().listRecords();
}
