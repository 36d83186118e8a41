import { pressButton } from '../rig/controls';
import { test } from '../rig/fixtures';
import { restartApp, submitCode } from '../rig/phone';
import { checkScreen } from '../rig/screens';

test('from Welcome to a revoked code', async ({ backend, openPhone }) => {
  const code = await backend.createCode({ courseIds: backend.courses.map(({ id }) => id) });
  const phone = await openPhone({ code: null, time: '2027-01-20T18:30:00Z' });
  await checkScreen(phone, 'welcome', 'Access code');

  await submitCode(phone, 'K7M4-QX9B');
  await checkScreen(phone, 'welcome-refused', 'Code not recognised');

  await submitCode(phone, code);
  await checkScreen(phone, 'first-course', 'Choose your course');

  await pressButton(phone, 'Begin');
  await pressButton(phone, /Change course or pace/);
  await phone.getByRole('radio', { name: 'Own pace' }).click();
  await checkScreen(phone, 'course-picker', 'Week 8');

  await pressButton(phone, 'Use another code');
  await checkScreen(phone, 'change-code', 'Your code now is');

  await backend.revokeCode(code);
  await restartApp(phone);
  await checkScreen(phone, 'welcome-revoked', 'Your code has ended');
});
