import { expect, test } from '../rig/fixtures';
import { restartApp, submitCode } from '../rig/phone';
import { saveScreenshots } from '../rig/screenshot';

const GROUP_SCHEDULE = { startDate: '2027-01-05', breaks: ['2027-02-09'] };

const TIME_BY_PHASE = {
  before: '2027-01-02T10:00:00Z',
  during: '2027-01-20T10:00:00Z',
  break: '2027-02-10T18:30:00Z',
  after: '2027-03-20T10:00:00Z',
};

test('Welcome and the first choice of course', async ({ backend, openPhone }) => {
  const phone = await openPhone({ code: null, time: '2027-01-20T18:30:00Z' });
  await expect(phone.getByRole('button', { name: 'Begin' })).toBeVisible();
  await saveScreenshots(phone, 'welcome');

  await submitCode(phone, 'K7M4-QX9B');
  await expect(phone.getByText('Code not recognised')).toBeVisible();
  await saveScreenshots(phone, 'welcome-refused');

  await submitCode(
    phone,
    await backend.createCode({ courseIds: backend.courses.map(({ id }) => id) }),
  );
  await expect(phone.getByRole('heading', { name: 'Choose your course' })).toBeVisible();
  await saveScreenshots(phone, 'first-course');
});

test('Welcome after a revocation', async ({ backend, openPhone }) => {
  const code = await backend.createCode();
  const phone = await openPhone({ code });
  await backend.db
    .updateTable('accessCodes')
    .set({ active: false })
    .where('code', '=', code)
    .execute();

  await restartApp(phone);
  await expect(phone.getByText('Your code has ended')).toBeVisible();
  await saveScreenshots(phone, 'welcome-revoked');
});

for (const [phase, time] of Object.entries(TIME_BY_PHASE)) {
  test(`Home in phase "${phase}"`, async ({ backend, openPhone }) => {
    const group = await backend.factory.createGroup({
      ...GROUP_SCHEDULE,
      courseId: backend.course.id,
    });
    const handout = await backend.factory.createMediaFile(undefined, { extension: 'pdf' });
    await backend.factory.createNotice({
      groupId: group.id,
      handoutKey: handout.key,
      publishedAt: backend.clock.now(),
      showUntil: '2027-01-05',
    });
    const phone = await openPhone({ code: await backend.createCode({ groupId: group.id }), time });

    await saveScreenshots(phone, `home-${phase}`);
    await phone.getByText('This week’s post').scrollIntoViewIfNeeded();
    await saveScreenshots(phone, `home-${phase}-scrolled`);
  });
}

test('a week, the course picker and the change of code', async ({ phone }) => {
  await phone.getByRole('button', { name: 'Week 3 of 8' }).click();
  await saveScreenshots(phone, 'week');

  await phone.getByRole('button', { name: 'Back' }).click();
  await phone.getByRole('button', { name: 'Change course or pace' }).click();
  await phone.getByLabel('Start date').scrollIntoViewIfNeeded();
  await saveScreenshots(phone, 'course-picker');

  await phone.getByRole('radio', { name: 'Own pace' }).click();
  await saveScreenshots(phone, 'course-picker-own-pace');

  await phone.getByRole('button', { name: 'Use another code' }).click();
  await saveScreenshots(phone, 'change-code');
});
