import { i18n } from '../configs/i18n';

/** "2.4 MB", in the decimal units that a phone's own settings use. Rounds up. */
export function formatFileSize(sizeBytes: number): string {
  return i18n.t('practice:downloads.megabytes', { megabytes: Math.ceil(sizeBytes / 100_000) / 10 });
}
