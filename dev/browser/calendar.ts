import type { CalendarEntry, DeviceCalendar } from '@stillpond/app/types/device';

import { fileSharing } from './fileSharing';

function formatInstant(instant: string | Date): string {
  return new Date(instant).toISOString().replace(/[-:]|\.\d+/g, '');
}

function escapeText(text: string): string {
  return text.replace(/[\\;,]/g, '\\$&').replace(/\r?\n/g, '\\n');
}

function formatRecurrenceRule({ frequency, count }: NonNullable<CalendarEntry['repeat']>): string {
  return `FREQ=${frequency.toUpperCase()}${count ? `;COUNT=${count}` : ''}`;
}

function formatICalendar(entry: CalendarEntry): string {
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Stillpond//EN',
    'BEGIN:VEVENT',
    `UID:${crypto.randomUUID()}`,
    `DTSTAMP:${formatInstant(new Date())}`,
    `DTSTART:${formatInstant(entry.startsAt)}`,
    `DTEND:${formatInstant(entry.endsAt)}`,
    `SUMMARY:${escapeText(entry.title)}`,
    entry.location && `LOCATION:${escapeText(entry.location)}`,
    entry.notes && `DESCRIPTION:${escapeText(entry.notes)}`,
    entry.url && `URL:${entry.url}`,
    entry.repeat && `RRULE:${formatRecurrenceRule(entry.repeat)}`,
    'END:VEVENT',
    'END:VCALENDAR',
  ];
  return `${lines.filter(Boolean).join('\r\n')}\r\n`;
}

/** Downloads the entry as a file that a desktop calendar opens. */
export const calendar: DeviceCalendar = {
  async addEntry(entry) {
    const text = formatICalendar(entry);
    await fileSharing.shareFile({ name: 'stillpond.ics', mimeType: 'text/calendar', text });
    return 'unknown';
  },
};
