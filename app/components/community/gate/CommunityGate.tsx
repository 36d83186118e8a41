import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionStore } from '../../../stores/sessionStore';
import { PageScroll } from '../../common/layout/PageScroll';
import { Subpage } from '../../common/layout/Subpage';
import { EmptyState } from '../../common/states/EmptyState';
import { RefreshButton } from '../../content/RefreshButton';
import { DraftGate } from '../drafts/DraftGate';
import { HelpLink } from '../HelpLink';
import { GuestIntroduction } from './GuestIntroduction';
import { GuidelinesAgreement } from './GuidelinesAgreement';

/** Shows `children` to a member who may take part, and the next step to anyone else. */
export function CommunityGate({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const member = useSessionStore((state) => state.member);
  const isSignInExpired = useSessionStore((state) => state.isSignInExpired);

  if (!member) {
    return <GuestIntroduction />;
  }
  if (!isSignInExpired && !member.suspended) {
    return member.guidelinesAccepted ? <DraftGate>{children}</DraftGate> : <GuidelinesAgreement />;
  }
  return (
    <Subpage title={t('title')} action={!isSignInExpired && <RefreshButton />}>
      <PageScroll>
        {isSignInExpired ? (
          <EmptyState
            icon="key"
            title={t('expired.title')}
            message={t('expired.message')}
            action={{ label: t('expired.signIn'), onPress: () => navigation.navigate('SignIn') }}
          />
        ) : (
          <EmptyState
            icon="pause"
            title={t('suspended.title')}
            message={t('suspended.message')}
            action={{
              label: t('suspended.contact'),
              onPress: () => navigation.navigate('Contact'),
            }}
          />
        )}
        <HelpLink align="center" />
      </PageScroll>
    </Subpage>
  );
}
