import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDrafts } from '../../../../hooks/journal/useDrafts';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { noteDraftStore, reviewDraftStore } from '../../../../stores/journal/draftStores';
import { exportJson, exportMarkdown } from '../../../../stores/journal/journalTransfer';
import { Banner } from '../../../common/banner/Banner';
import { RowGroup } from '../../../common/rows/RowGroup';
import { Text } from '../../../common/text/Text';
import { TransferRow } from './TransferRow';

export function ExportOptions(): ReactElement {
  const { t } = useTranslation('journal');
  const markdownExport = useAsyncAction('exportMarkdown', exportMarkdown);
  const jsonExport = useAsyncAction('exportJson', exportJson);
  const draftCount = useDrafts(noteDraftStore).length + useDrafts(reviewDraftStore).length;

  return (
    <>
      <RowGroup title={t('data.exportHeading')}>
        <TransferRow
          icon="document-text"
          label={t('data.exportMarkdown')}
          description={t('data.exportMarkdownDescription')}
          action={markdownExport}
        />
        <TransferRow
          icon="phone-portrait"
          label={t('data.exportJson')}
          description={t('data.exportJsonDescription')}
          action={jsonExport}
        />
      </RowGroup>
      {draftCount > 0 && (
        <Banner tone="accent" icon="pencil" message={t('data.drafts', { count: draftCount })} />
      )}
      <Text variant="small" color="textMuted">
        {t('data.exportHint')}
      </Text>
    </>
  );
}
