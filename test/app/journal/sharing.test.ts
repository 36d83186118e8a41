import { profileStore } from '@stillpond/app/stores/recordStores';
import { endMemberSession } from '@stillpond/app/stores/sessionStore';
import { reviewRoutes } from '@stillpond/contract/routes/reviews';
import { screen } from '@testing-library/react-native';

import { FakeServerError } from '../../fakeServer/errors';
import { CODES, COURSES } from '../../fakeServer/fixtures';
import { createProfileInput } from '../../fakeServer/personalRecords';
import { pressControl } from '../rig/controls';
import { actAndSettle, renderApp } from '../rig/renderApp';
import { signInTestPhone } from '../rig/testPhone';
import { COMMENT_FIELD, openJournal, pressButton, type TestApp, typeText } from './helpers';

const SHARE_SWITCH = 'Share with my teacher';

test('sharing is not offered without a group', async () => {
  const app = await renderApp();

  await app.navigate('ReviewForm');

  expect(screen.getByLabelText(COMMENT_FIELD)).toBeVisible();
  expect(screen.queryByRole('switch')).toBeNull();
});

describe("a group member's review", () => {
  let app: TestApp;

  function listReviewRequests() {
    return app.server.requests.filter(({ path }) => path === reviewRoutes.share.path);
  }

  function listSharedWeeks() {
    return [...app.server.reviews.pendingByWeek.keys()];
  }

  async function toggleSharing() {
    await app.navigate('ReviewForm');
    await pressControl('switch', SHARE_SWITCH);
    await pressButton('Save');
  }

  beforeEach(async () => {
    app = await renderApp({ code: CODES.group });
    await app.navigate('ReviewForm');
    await pressControl('radio', 'Hard');
    await pressControl('checkbox', 'Sleepiness');
    await typeText(COMMENT_FIELD, 'Private words');
    await pressButton('Save');
  });

  test('is not shared by default', () => {
    expect(listReviewRequests()).toEqual([]);
  });

  test('is sent once, as figures only', async () => {
    await toggleSharing();
    await app.restart();

    expect(listReviewRequests().map(({ body }) => body)).toEqual([
      {
        courseId: COURSES.stress.id,
        week: 3,
        daysPractised: 0,
        ease: 2,
        obstacles: ['sleepiness'],
      },
    ]);
  });

  test('that is shared offline is sent on reconnecting, even after a restart', async () => {
    await app.setOnline(false);
    await toggleSharing();
    await app.restart();

    await app.setOnline(true);

    expect(listSharedWeeks()).toEqual([3]);
  });

  test('that is shared and withdrawn offline is never sent', async () => {
    await app.setOnline(false);
    await toggleSharing();
    await toggleSharing();

    await app.setOnline(true);

    expect(listReviewRequests()).toEqual([]);
  });

  test('is withdrawn even if the response to sharing it was lost', async () => {
    app.server.handle(reviewRoutes.share, ({ body }) => {
      app.server.reviews.pendingByWeek.set(body.week, body);
      throw new FakeServerError('service_unavailable');
    });
    await toggleSharing();
    expect(listSharedWeeks()).toEqual([3]);

    await toggleSharing();

    expect(listSharedWeeks()).toEqual([]);
  });

  test('is withdrawn when it is deleted', async () => {
    await toggleSharing();
    await app.navigate('ReviewForm');

    await pressButton('Delete review');
    await pressButton('Delete');

    expect(listReviewRequests().map(({ method }) => method)).toEqual(['PUT', 'DELETE']);
  });

  test('says so when it was counted before the withdrawal', async () => {
    await toggleSharing();
    app.server.reviews.countedWeeks.add(3);

    await toggleSharing();
    await openJournal(app, 'Reviews');

    expect(screen.getByText(/Part of your group’s totals/)).toBeVisible();
  });

  test('is sent again as the member after a sign-in', async () => {
    await toggleSharing();

    await actAndSettle(() => signInTestPhone(app.phone));

    const { token } = listReviewRequests().at(-1)!;
    expect(app.server.callersByToken.get(token!)?.member).toMatchObject({
      displayName: 'Quiet Heron',
    });
  });

  test("stays shared when the phone's next guest reviews the same week", async () => {
    await actAndSettle(() => signInTestPhone(app.phone));
    await toggleSharing();
    await actAndSettle(endMemberSession);

    await app.navigate('ReviewForm');
    await pressControl('radio', 'Hard');
    await pressButton('Save');

    expect(listSharedWeeks()).toEqual([3]);
  });

  test('is not sent once its run has ended', async () => {
    await app.setOnline(false);
    await toggleSharing();
    await actAndSettle(() => profileStore.save(createProfileInput({ run: 2 })));

    await app.setOnline(true);

    expect(listReviewRequests()).toEqual([]);
  });
});
