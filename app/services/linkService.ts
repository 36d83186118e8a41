import { i18n } from '../configs/i18n';
import { isAllowedLink, normalizeScheme, removeScheme } from '../utils/links';
import { showErrorToast } from '../utils/toast';
import { getServices } from './appServices';

/** Opens an http(s), mailto or tel link. A refused or failed link shows a toast. */
export function openLink(url: string): void {
  const showFailure = (): void =>
    showErrorToast(i18n.t('linkFailed', { address: removeScheme(url) }));

  if (isAllowedLink(url)) {
    getServices().openUrl(normalizeScheme(url)).catch(showFailure);
  } else {
    showFailure();
  }
}
