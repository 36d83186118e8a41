import { i18n } from '../configs/i18n';
import type { CalendarEntry } from '../types/device';
import { showErrorToast, showToast } from '../utils/toast';
import { getServices } from './appServices';

/** Opens the phone's event form, and shows the outcome in a toast. Never rejects. */
export async function addToCalendar(entry: CalendarEntry): Promise<void> {
  try {
    if ((await getServices().calendar.addEntry(entry)) === 'saved') {
      showToast(i18n.t('more:calendar.added'));
    }
  } catch {
    showErrorToast(i18n.t('more:calendar.failed'));
  }
}
