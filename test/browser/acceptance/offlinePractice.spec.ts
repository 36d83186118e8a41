import { expect, test } from '../rig/fixtures';
import { restartApp } from '../rig/phone';
import {
  finishAndOpenHistory,
  getTrackRow,
  SHORT_TRACK_TITLE,
  showShortMeditations,
} from '../rig/practice';

test('acceptance 4: a downloaded track plays offline, and after 90% is completed in history', async ({
  phone,
}) => {
  await showShortMeditations(phone);
  await phone.getByRole('button', { name: `Download ${SHORT_TRACK_TITLE},` }).click();
  await expect(getTrackRow(phone)).toContainText('Downloaded');
  await phone.context().setOffline(true);
  await restartApp(phone);

  await showShortMeditations(phone);
  await getTrackRow(phone).click();
  await finishAndOpenHistory(phone);

  await expect(getTrackRow(phone)).toContainText('3 min · Completed');
});

test('acceptance 5: a track that is not downloaded shows the offline message', async ({
  phone,
}) => {
  await showShortMeditations(phone);
  await phone.context().setOffline(true);

  await getTrackRow(phone).click();

  await expect(phone.getByText('Download to listen offline')).toBeVisible();
});
