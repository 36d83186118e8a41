import { tourJournal } from '../journal/tour';
import { createTourCode, TOUR_TIME } from '../rig/tour';
import { test } from '../rig/fixtures';
import { saveScreenshots } from '../rig/screenshot';

test('the journal', async ({ backend, openPhone }) => {
  const phone = await openPhone({ code: await createTourCode(backend), time: TOUR_TIME });

  await tourJournal(phone, backend.course.id, (name) => saveScreenshots(phone, name));
});
