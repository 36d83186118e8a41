import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PageScroll } from '../../../common/layout/PageScroll';
import { Subpage } from '../../../common/layout/Subpage';
import { LoadingState } from '../../../common/states/LoadingState';
import { RetryState } from '../../../common/states/RetryState';

interface EditorPlaceholderProps {
  hasFailed: boolean;
  onRetry: () => void;
}

/** Shown until an editor's record and draft have been read. */
export function EditorPlaceholder({ hasFailed, onRetry }: EditorPlaceholderProps): ReactElement {
  const { t } = useTranslation('journal');
  return (
    <Subpage title={t('title')}>
      <PageScroll>{hasFailed ? <RetryState onRetry={onRetry} /> : <LoadingState />}</PageScroll>
    </Subpage>
  );
}
