import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { CalendarEntry, CalendarResult, DeviceCalendar } from '../../types/device';

const FIRST_IOS_WITHOUT_PERMISSION = 17;

const RESULTS: Partial<Record<Calendar.CalendarDialogResultActions, CalendarResult>> = {
  saved: 'saved',
  canceled: 'cancelled',
  deleted: 'cancelled',
};

function isPermissionRequired(): boolean {
  return Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_WITHOUT_PERMISSION;
}

async function addEntry(entry: CalendarEntry): Promise<CalendarResult> {
  const { title, startsAt, endsAt, location, url, notes, repeat } = entry;
  if (isPermissionRequired()) {
    // After a refusal the call below rejects, which the caller shows.
    await Calendar.requestCalendarPermissionsAsync();
  }

  const { action } = await Calendar.createEventInCalendarAsync({
    title,
    startDate: new Date(startsAt),
    endDate: new Date(endsAt),
    location: location ?? '',
    // Android's event form has no field for a link.
    notes: [notes, url].filter(Boolean).join('\n\n'),
    ...(repeat && {
      recurrenceRule: {
        frequency:
          repeat.frequency === 'daily' ? Calendar.Frequency.DAILY : Calendar.Frequency.WEEKLY,
        occurrence: repeat.count,
      },
      // A repeating entry serves as a reminder, and iOS adds no alert by itself.
      alarms: [{ relativeOffset: 0 }],
    }),
  });
  return RESULTS[action] ?? 'unknown';
}

export const calendar: DeviceCalendar = { addEntry };
