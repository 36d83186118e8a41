import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../common/states/EmptyState';

/** For a record that a refresh removed while its screen was open. */
export function UnavailableState(): ReactElement {
  const { t } = useTranslation('learn');
  return <EmptyState title={t('unavailable.title')} message={t('unavailable.message')} />;
}
