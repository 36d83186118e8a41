import type { ReactElement, ReactNode } from 'react';

import { Page } from '../../../components/Page';
import { PageTabs } from '../../../components/PageTabs';

const TAB_LABELS = {
  '/reports': 'To review',
  '/reports/suspensions': 'Suspended members',
  '/reports/words': 'Word list',
};

interface ModerationPageProps {
  path: keyof typeof TAB_LABELS;
  subtitle: string;
  children: ReactNode;
}

/** One of the pages under "Reports". */
export function ModerationPage({ path, subtitle, children }: ModerationPageProps): ReactElement {
  return (
    <Page title="Reports" subtitle={subtitle}>
      <PageTabs label="Moderation" labelsByPath={TAB_LABELS} currentPath={path} />
      {children}
    </Page>
  );
}
