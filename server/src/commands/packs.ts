import type { Command } from 'commander';

import { exportPack } from '../features/packs/exportPack';
import { importPack } from '../features/packs/importPack';
import type { ImportProgress } from '../features/packs/packMedia';
import { systemClock } from '../platform/clock';
import { parseSettings, readEnvironment } from '../platform/config';
import { MediaStore } from '../platform/media/mediaStore';
import { printLine, withDatabase } from './shared';

const PROGRESS_LINE_COUNT = 10;

export function registerPackCommands(program: Command): void {
  program
    .command('import <directory>')
    .description('import a library pack; "content" is the starter library')
    .action(runImport);
  program
    .command('export <directory>')
    .description('write the library as a pack, into a new directory')
    .action(runExport);
}

async function runImport(directory: string): Promise<void> {
  const { name, notice, createdCount, updatedCount, keptCount } = await withDatabase(async (db) =>
    importPack({ db, media: await openMediaStore(), clock: systemClock }, directory, printProgress),
  );
  printLine(
    `Imported ${name}: ${createdCount} added, ${updatedCount} updated, ${keptCount} left as they were.`,
  );
  if (notice) {
    printLine(notice);
  }
}

async function runExport(directory: string): Promise<void> {
  const recordCount = await withDatabase(async (db) =>
    exportPack({ db, media: await openMediaStore() }, directory),
  );
  printLine(`Exported ${recordCount} records to ${directory}.`);
}

function openMediaStore(): Promise<MediaStore> {
  return MediaStore.open(parseSettings(readEnvironment(), ['MEDIA_DIR']).MEDIA_DIR);
}

function printProgress({ completedCount, totalCount }: ImportProgress): void {
  const filesPerLine = Math.ceil(totalCount / PROGRESS_LINE_COUNT);
  if (completedCount % filesPerLine === 0 || completedCount === totalCount) {
    printLine(`Copied ${completedCount} of ${totalCount} recordings and pictures`);
  }
}
