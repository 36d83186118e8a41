import { getVisibleText, openMoreRow, openThread, pressButton, test } from '../community/actions';
import {
  seedCommunity,
  tourCommunityScreens,
  tourContactScreens,
  tourModerationScreens,
} from '../community/screens';
import { expect } from '../rig/fixtures';
import { saveScreenshots } from '../rig/screenshot';

test.slow();

test('Community and Contact', async ({ emptyBackend: server, openMemberPhone }) => {
  const member = { ...(await seedCommunity(server)), guidelinesAcceptedAt: null };
  const phone = await openMemberPhone(member, server);

  await tourCommunityScreens(phone, saveScreenshots);
  await tourContactScreens(phone, server, saveScreenshots);
});

test('Community for a guest', async ({ phone }) => {
  await openMoreRow(phone, /^Community/);
  await saveScreenshots(phone, 'community-guest');
});

test('Community when empty, with long texts, and offline', async ({
  emptyBackend: server,
  openMemberPhone,
}) => {
  const phone = await openMemberPhone({ displayName: 'The Exceedingly Patient Heron' }, server);
  await expect(getVisibleText(phone, 'It is quiet here')).toBeVisible();
  await saveScreenshots(phone, 'community-empty');

  const { id: authorId } = await server.factory.createMember({ displayName: 'W'.repeat(30) });
  const title = 'A very long title about sitting still, '.repeat(3).trim();
  await server.factory.createThread({ authorId, title, body: 'https://example.org/'.repeat(20) });
  await pressButton(phone, 'Refresh');
  await expect(getVisibleText(phone, title)).toBeVisible();
  await phone.context().setOffline(true);
  await openThread(phone, title);
  await expect(getVisibleText(phone, 'You are offline')).toBeVisible();
  await saveScreenshots(phone, 'community-thread-offline');

  await pressButton(phone, 'Back');
  await expect(getVisibleText(phone, /what you saw last/)).toBeVisible();
  await saveScreenshots(phone, 'community-feed-offline');
});

test('the inbox and moderation', async ({ emptyBackend: server, openConsole }) => {
  await seedCommunity(server);

  await tourModerationScreens(await openConsole({ server }), (page, name) =>
    saveScreenshots(page, name, [768, 1280]),
  );
});
