import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PageScroll } from '../../../components/common/layout/PageScroll';
import { Subpage } from '../../../components/common/layout/Subpage';
import { RowGroup } from '../../../components/common/rows/RowGroup';
import { ExportOptions } from '../../../components/tabs/journal/data/ExportOptions';
import { ImportResultBanner } from '../../../components/tabs/journal/data/ImportResultBanner';
import { LockSettings } from '../../../components/tabs/journal/data/LockSettings';
import { TransferRow } from '../../../components/tabs/journal/data/TransferRow';
import { LockGate } from '../../../components/tabs/journal/lock/LockGate';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { importJournal, type ImportResult } from '../../../stores/journal/journalTransfer';

export function JournalDataScreen(): ReactElement {
  const { t } = useTranslation('journal');
  // Held outside the gate: Android's file picker backgrounds the app, which locks the journal.
  const [importResult, setImportResult] = useState<ImportResult | null>(null);
  const journalImport = useAsyncAction('importJournal', async () => {
    setImportResult(null);
    setImportResult(await importJournal());
  });

  return (
    <Subpage
      title={t('data.title')}
      footer={importResult && <ImportResultBanner result={importResult} />}
    >
      <LockGate>
        <PageScroll>
          <LockSettings />
          <ExportOptions />
          <RowGroup title={t('data.importHeading')}>
            <TransferRow
              icon="download"
              label={t('data.import')}
              description={t('data.importDescription')}
              action={journalImport}
            />
          </RowGroup>
        </PageScroll>
      </LockGate>
    </Subpage>
  );
}
