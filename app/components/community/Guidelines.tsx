import type { ReactElement } from 'react';

import { useContentRefresh } from '../../hooks/useContentRefresh';
import { useContentStore } from '../../stores/contentStore';
import { MarkdownReader } from '../common/markdown/MarkdownReader';
import { LoadGate } from '../common/states/LoadGate';
import { HelpLink } from './HelpLink';

export function Guidelines(): ReactElement {
  const markdown = useContentStore(({ provider }) => provider?.guidelinesMarkdown ?? '');
  const { status, isRefreshing, refresh } = useContentRefresh('provider');

  return (
    <>
      <LoadGate status={status} retrying={isRefreshing} onRetry={refresh}>
        <MarkdownReader markdown={markdown} />
      </LoadGate>
      <HelpLink align="center" />
    </>
  );
}
