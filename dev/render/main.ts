import {
  CONTENT_DIRECTORY,
  MANIFEST_PATH,
  PICTURE_SOURCE_DIRECTORY,
  TRACK_DIRECTORY,
} from './paths';
import { loadPictureJobs } from './pictureJobs';
import { runJobs } from './runJobs';
import { loadTrackJobs } from './trackJobs';

async function renderLibrary(): Promise<void> {
  const jobs = [
    ...(await loadPictureJobs(PICTURE_SOURCE_DIRECTORY)),
    ...(await loadTrackJobs(TRACK_DIRECTORY)),
  ];
  const renderedCount = await runJobs(jobs, {
    outputDirectory: CONTENT_DIRECTORY,
    manifestPath: MANIFEST_PATH,
    onRendered: (outputName, summary) => console.log(`${outputName}: ${summary}`),
  });
  console.log(`${renderedCount} rendered, ${jobs.length - renderedCount} unchanged.`);
}

function formatError(error: unknown): string {
  if (!(error instanceof Error)) {
    return String(error);
  }
  return error.cause ? `${error.message}\n  ${formatError(error.cause)}` : error.message;
}

renderLibrary().catch((error: unknown) => {
  console.error(formatError(error));
  process.exitCode = 1;
});
