import { expectAccessible } from '../rig/accessibility';
import { test } from './actions';
import {
  seedCommunity,
  tourCommunityScreens,
  tourContactScreens,
  tourModerationScreens,
  type VisitScreen,
} from './screens';

const checkBothThemes: VisitScreen = (page, name) =>
  test.step(name, async () => {
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await expectAccessible(page);
    }
  });

test.slow();

test('Community and Contact meet WCAG 2.2 AA', async ({
  emptyBackend: server,
  openMemberPhone,
}) => {
  const member = { ...(await seedCommunity(server)), guidelinesAcceptedAt: null };
  const phone = await openMemberPhone(member, server);

  await tourCommunityScreens(phone, checkBothThemes);
  await tourContactScreens(phone, server, checkBothThemes);
});

test('the inbox and moderation pages meet WCAG 2.2 AA', async ({
  emptyBackend: server,
  openConsole,
}) => {
  await seedCommunity(server);

  await tourModerationScreens(await openConsole({ server }), checkBothThemes);
});
