import { i18n } from '../configs/i18n';

/** "45 s", "20 min" or "6 h 10 min". */
export function formatDuration(durationSec: number): string {
  const seconds = Math.round(durationSec);
  if (seconds > 0 && seconds < 60) {
    return i18n.t('duration.seconds', { seconds });
  }
  const totalMinutes = Math.round(seconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return i18n.t('duration.minutes', { minutes });
  }
  return minutes === 0
    ? i18n.t('duration.hours', { hours })
    : i18n.t('duration.hoursAndMinutes', { hours, minutes });
}

/** "07:36" or "1:07:36". */
export function formatClockDuration(durationSec: number): string {
  const seconds = Math.max(0, Math.floor(durationSec));
  const hours = Math.floor(seconds / 3600);
  const minutesAndSeconds = [Math.floor(seconds / 60) % 60, seconds % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** "7 minutes 36 seconds", for screen readers. */
export function formatSpokenDuration(durationSec: number): string {
  const seconds = Math.max(0, Math.floor(durationSec));
  const minutesText = i18n.t('duration.spokenMinutes', { count: Math.floor(seconds / 60) });
  const secondsText = i18n.t('duration.spokenSeconds', { count: seconds % 60 });
  if (seconds < 60) {
    return secondsText;
  }
  return seconds % 60 === 0 ? minutesText : `${minutesText} ${secondsText}`;
}
