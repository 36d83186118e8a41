import { discardConflict } from '@stillpond/app/services/records/recordService';
import { listVersions } from '@stillpond/app/services/records/versions';
import { DAY_MS } from '@stillpond/server/platform/clock';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { setUpServer } from '../rig/setUpServer';
import { backUpServer, createPhones, syncAll, type SyncPhone } from './syncPhone';

const server = await setUpServer();

/** Performs actions on phones, and tracks the texts that nobody has knowingly removed. */
class Simulation {
  readonly expectedTexts = new Set<string>();
  private editCount = 0;
  private restoreBackup?: () => Promise<void>;

  async edit(phone: SyncPhone, noteId: string) {
    const text = `Edit ${(this.editCount += 1)}`;
    const shownNote = await phone.scope.replicas.notes.read(noteId);
    this.expectedTexts.add(text).delete(shownNote?.text ?? '');
    await phone.saveNote(noteId, text);
  }

  async remove(phone: SyncPhone, noteId: string) {
    const note = await phone.scope.replicas.notes.read(noteId);
    if (!note || note.deleted) {
      return;
    }
    listVersions(note).forEach(({ text }) => this.expectedTexts.delete(text));
    await phone.removeNote(noteId);
  }

  async discardConflict(phone: SyncPhone, noteId: string) {
    const conflict = (await phone.scope.replicas.notes.read(noteId))?.conflicts[0];
    if (!conflict) {
      return;
    }
    this.expectedTexts.delete(conflict.text);
    await discardConflict(phone.scope.replicas.notes, noteId, conflict.revision);
  }

  sync(phone: SyncPhone) {
    return phone.sync();
  }

  loseResponse(phone: SyncPhone) {
    return phone.syncAndLoseResponse();
  }

  editDuringSync(phone: SyncPhone, noteId: string) {
    return phone.sync(
      'notes',
      vi.fn().mockImplementationOnce(() => this.edit(phone, noteId)),
    );
  }

  restart(phone: SyncPhone) {
    phone.restart();
  }

  async backUpServer(phone: SyncPhone) {
    this.restoreBackup = await backUpServer(server, phone.member.id);
  }

  restoreServer() {
    return this.restoreBackup?.();
  }
}

const stepArbitrary = fc.record({
  action: fc.oneof(
    fc.constantFrom('edit', 'sync'),
    fc.constantFrom('edit', 'remove', 'loseResponse', 'editDuringSync'),
    fc.constantFrom('discardConflict', 'restart', 'backUpServer', 'restoreServer'),
  ),
  phoneIndex: fc.constantFrom(0, 1, 2),
  noteId: fc.constantFrom('first', 'second'),
  clockOffsetMs: fc.constantFrom(0, -DAY_MS, DAY_MS),
});

test('three phones agree in the end, on exactly the texts that nobody removed knowingly', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 50, size: 'max' });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const phones = await createPhones(server);
    const simulation = new Simulation();
    for (const { action, phoneIndex, noteId, clockOffsetMs } of steps) {
      phones[phoneIndex].clockOffsetMs = clockOffsetMs;
      await simulation[action](phones[phoneIndex], noteId);
    }

    await syncAll(phones);

    for (const phone of phones) {
      expect(await phone.list()).toEqual(await phones[0].list());
      expect(await phone.scope.replicas.notes.countPending()).toBe(0);
    }
    const versions = (await phones[0].scope.replicas.notes.readAll()).flatMap(listVersions);
    const texts = versions.filter(({ deleted }) => !deleted).map(({ text }) => text);
    expect(texts.sort()).toEqual([...simulation.expectedTexts].sort());
  });

  await fc.assert(property, { seed: 4, numRuns: 40 });
}, 120_000);
