import { expect, type Page } from '@playwright/test';

import type { Backend } from '../rig/backend';
import { openTab } from '../rig/phone';

type VisitScreen = (name: string) => Promise<void>;

/** A morning in week 3 of the tour's group. */
export const TOUR_TIME = '2027-01-20T10:00:00Z';

export async function createTourCode(backend: Backend) {
  const group = await backend.factory.createGroup({
    courseId: backend.course.id,
    startDate: '2027-01-05',
  });
  await backend.factory.createEvent({
    groupId: group.id,
    title: 'A day of silence',
    location: 'The Old Library, 12 Mill Lane',
    url: 'https://example.org/join',
    description: 'Please bring a blanket and a packed lunch.',
  });
  return backend.createCode({ groupId: group.id });
}

/** Opens the subpage behind the first button that matches `buttonName`, runs `visit`, and returns. */
async function visitSubpage(phone: Page, buttonName: RegExp, visit: () => Promise<void>) {
  await phone.getByRole('button', { name: buttonName }).first().click();
  await expect(phone.getByRole('button', { name: 'Back', exact: true })).toBeVisible();
  await visit();
  await phone.getByRole('button', { name: 'Back', exact: true }).click();
}

export async function tourLearn(phone: Page, visit: VisitScreen) {
  await openTab(phone, 'Learn');
  await visitSubpage(phone, /min read/, () => visit('reading'));
  await visit('readings');

  await phone.getByRole('tab', { name: 'Blog' }).click();
  await visitSubpage(phone, /min read/, async () => {
    await phone.getByRole('checkbox').last().scrollIntoViewIfNeeded();
    await visit('blog-post');
  });
  await visit('blog');

  await phone.getByRole('tab', { name: 'Wisdom' }).click();
  await visit('wisdom');
  await phone.getByRole('radio', { name: 'Favourites' }).click();
  await visit('wisdom-no-favourites');
}

export async function tourMore(phone: Page, visit: VisitScreen) {
  await openTab(phone, 'More');
  await visit('more');
  await visitSubpage(phone, /^Need help/, () => visit('help'));
  await visitSubpage(phone, /^Resources/, () => visit('resources'));
  await visitSubpage(phone, /^Events/, async () => {
    await visitSubpage(phone, /A day of silence/, () => visit('event'));
    await visit('events');
  });
  await visitSubpage(phone, /^Settings/, async () => {
    await visit('settings');
    await visitSubpage(phone, /^Breathing spaces/, () => visit('breathing-spaces'));
    await visitSubpage(phone, /^About/, async () => {
      await visit('about');
      await visitSubpage(phone, /^Privacy notice/, () => visit('privacy-notice'));
    });
  });
}
