import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportResult } from '../../../../stores/journal/journalTransfer';
import { Banner } from '../../../common/banner/Banner';

export function ImportResultBanner({ result }: { result: ImportResult }): ReactElement {
  const { t } = useTranslation('journal');

  if ('problem' in result) {
    const { problem, fieldPath } = result;
    const reason = t(`data.problems.${problem}`);
    return (
      <Banner
        tone="error"
        title={t('data.importFailed')}
        message={fieldPath ? `${reason} ${t('data.invalidField', { fieldPath })}` : reason}
      />
    );
  }

  const counts = [...result.changeCounts]
    .filter(([, count]) => count > 0)
    .map(([collection, count]) => t(`data.counts.${collection}`, { count }))
    .reverse();
  if (counts.length === 0) {
    return <Banner announce message={t('data.importedNothing')} />;
  }
  return (
    <Banner
      announce
      tone="accent"
      icon="checkmark-circle"
      title={t('data.imported')}
      message={t('data.importedCounts', { counts: counts.join(', ') })}
    />
  );
}
