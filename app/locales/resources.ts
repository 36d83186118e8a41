import { account } from './en/account';
import { common } from './en/common';
import { community } from './en/community';
import { contact } from './en/contact';
import { errors } from './en/errors';
import { help } from './en/help';
import { home } from './en/home';
import { journal } from './en/journal';
import { learn } from './en/learn';
import { more } from './en/more';
import { onboarding } from './en/onboarding';
import { practice } from './en/practice';
import { reminders } from './en/reminders';
import { sync } from './en/sync';

/** One i18next namespace per subject. */
export const resources = {
  en: {
    account,
    common,
    community,
    contact,
    errors,
    help,
    home,
    journal,
    learn,
    more,
    onboarding,
    practice,
    reminders,
    sync,
  },
};
