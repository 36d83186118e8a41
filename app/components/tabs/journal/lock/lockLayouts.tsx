import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLockStore } from '../../../../stores/journal/lockStore';
import { Subpage } from '../../../common/layout/Subpage';
import { LockedState } from './LockedState';

interface LayoutProps {
  children: ReactElement;
}

function LockedPage({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation('journal');
  return (
    <Subpage title={t('title')}>
      <LockedState message={message} />
    </Subpage>
  );
}

function JournalScreenGate({ children }: LayoutProps): ReactElement {
  return useLockStore((lock) => lock.isLocked) ? <LockedPage /> : children;
}

/** Never locks again, because the person leaves the app to fetch their mailed code. */
function AccountScreenGate({ children }: LayoutProps): ReactElement {
  const { t } = useTranslation('journal');
  const isLocked = useLockStore((lock) => lock.isLocked);
  const [wasUnlocked, setWasUnlocked] = useState(!isLocked);

  if (!isLocked && !wasUnlocked) {
    setWasUnlocked(true);
  }
  return wasUnlocked ? children : <LockedPage message={t('lock.accountMessage')} />;
}

/** The navigator `layout` of a screen that shows journal text. */
export function renderJournalLockLayout({ children }: LayoutProps): ReactElement {
  return <JournalScreenGate>{children}</JournalScreenGate>;
}

/** The navigator `layout` of a screen that could upload or remove the journal. */
export function renderAccountLockLayout({ children }: LayoutProps): ReactElement {
  return <AccountScreenGate>{children}</AccountScreenGate>;
}
