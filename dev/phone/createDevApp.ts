import { createApp } from '@stillpond/app/App';
import { createPhoneServices } from '@stillpond/app/services/device/phoneServices';
import type { ComponentType } from 'react';

import { createLocalReminder } from './reminders';

export function createDevApp(): ComponentType {
  return createApp({ ...createPhoneServices(), createReminder: createLocalReminder });
}
