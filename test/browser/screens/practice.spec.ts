import { pressButton } from '../rig/controls';
import { expect, test } from '../rig/fixtures';
import { openTab } from '../rig/phone';
import { getTrackRow, readAudioPosition, speedUpAudio } from '../rig/practice';
import { WEEK_3_TIME } from '../rig/sampleGroup';
import { checkScreen } from '../rig/screens';

test('talks, the timer and downloads', async ({ phone }) => {
  await openTab(phone, 'Practice');
  await phone.getByRole('tab', { name: 'Talks' }).click();
  await checkScreen(phone, 'practice-talks', 'Presence');

  await phone.getByRole('tab', { name: 'Timer' }).click();
  await checkScreen(phone, 'practice-timer', 'Just you and a bell');

  await pressButton(phone, 'Downloads');
  await checkScreen(phone, 'downloads-empty', 'Nothing downloaded yet');

  await phone.getByRole('switch').click();
  await expect(phone.getByRole('button', { name: 'Remove the download of Long' })).toBeVisible();
  await checkScreen(phone, 'downloads', 'Remove all downloads');

  await pressButton(phone, 'Back');
  await phone.getByRole('tab', { name: 'Meditations' }).click();
  await phone.context().setOffline(true);
  await getTrackRow(phone).click();
  await checkScreen(phone, 'practice-offline', 'Download to listen offline');
});

test('a practice, from the Player to the history', async ({ openPhone }) => {
  const phone = await openPhone({ time: WEEK_3_TIME });
  await openTab(phone, 'Practice');
  await pressButton(phone, /^Download Long body scan/);
  await getTrackRow(phone, 'Short body scan').click();
  await speedUpAudio(phone);
  await expect.poll(() => readAudioPosition(phone)).toBeGreaterThan(70);
  await pressButton(phone, 'This feels like too much');
  await checkScreen(phone, 'player-grounding', 'It is fine to stop');

  await pressButton(phone, 'Close');
  await checkScreen(phone, 'player', 'Synthetic voice');

  await pressButton(phone, 'Transcript');
  await checkScreen(phone, 'player-transcript', 'Transcript');
  await expect(phone.getByRole('button', { name: 'Close' })).toBeInViewport({ ratio: 1 });

  await pressButton(phone, 'Close');
  await pressButton(phone, 'Minimise the player');
  await checkScreen(phone, 'practice', 'This week');

  await pressButton(phone, 'End practice');
  await phone.getByRole('radio', { name: 'Good' }).click();
  await checkScreen(phone, 'practice-finished', 'In your journal');

  await pressButton(phone, 'Done');
  await phone.getByRole('tab', { name: 'Timer' }).click();
  await pressButton(phone, 'Practice history');
  await checkScreen(phone, 'practice-history', 'January 2027');

  await pressButton(phone, 'I practised without the app');
  await pressButton(phone, 'Save');
  await checkScreen(phone, 'practice-editor', 'Please give whole minutes');
});
