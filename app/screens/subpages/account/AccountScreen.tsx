import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountIntroduction } from '../../../components/account/AccountIntroduction';
import { DeleteNotesBackupRow } from '../../../components/account/DeleteNotesBackupRow';
import { ExpiredSignInBanner } from '../../../components/account/ExpiredSignInBanner';
import { NotesBackupSwitch } from '../../../components/account/NotesBackupSwitch';
import { RemoveAccountOptions } from '../../../components/account/RemoveAccountOptions';
import { SyncProgress } from '../../../components/account/SyncProgress';
import { Button } from '../../../components/common/buttons/Button';
import { TextLink } from '../../../components/common/buttons/TextLink';
import { PageScroll } from '../../../components/common/layout/PageScroll';
import { Subpage } from '../../../components/common/layout/Subpage';
import { ListRow } from '../../../components/common/rows/ListRow';
import { RowGroup } from '../../../components/common/rows/RowGroup';
import { EmptyState } from '../../../components/common/states/EmptyState';
import { Text } from '../../../components/common/text/Text';
import { useSignOut } from '../../../hooks/useSignOut';
import { useNotesBackupStore } from '../../../stores/notesBackupStore';
import { useSessionStore } from '../../../stores/sessionStore';
import type { RootScreenProps } from '../../../types/navigation/root';

export function AccountScreen({ navigation }: RootScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation('account');
  const { access, member, isSignInExpired } = useSessionStore();
  const isNotesBackupOn = useNotesBackupStore((state) => state.isEnabled);
  const signOut = useSignOut();

  if (!member) {
    const register = { label: t('register.title'), onPress: () => navigation.navigate('Register') };
    return (
      <Subpage title={t('overview.title')}>
        <PageScroll>
          <EmptyState
            icon="person"
            title={t('overview.guestTitle')}
            message={t('overview.guestMessage')}
            action={access === 'granted' ? register : undefined}
          >
            <TextLink label={t('signIn.title')} onPress={() => navigation.navigate('SignIn')} />
          </EmptyState>
        </PageScroll>
      </Subpage>
    );
  }

  return (
    <Subpage title={t('overview.title')}>
      <PageScroll>
        <AccountIntroduction>
          <Text variant="title" headingLevel={2}>
            {member.displayName}
          </Text>
          <Text variant="small" color="textMuted">
            {member.email}
          </Text>
        </AccountIntroduction>
        {isSignInExpired ? (
          <>
            <ExpiredSignInBanner />
            <RemoveAccountOptions />
          </>
        ) : (
          <>
            <RowGroup title={t('overview.backup')}>
              <SyncProgress />
              <NotesBackupSwitch />
              {!isNotesBackupOn && <DeleteNotesBackupRow />}
            </RowGroup>
            <RowGroup>
              <ListRow
                icon="person"
                label={t('changeName.title')}
                onPress={() => navigation.navigate('ChangeName')}
              />
              <ListRow
                icon="key"
                label={t('changePassword.title')}
                onPress={() => navigation.navigate('ChangePassword')}
              />
              <ListRow
                destructive
                icon="trash"
                label={t('deletion.title')}
                onPress={() => navigation.navigate('DeleteAccount')}
              />
            </RowGroup>
          </>
        )}
        <Button
          variant="neutral"
          label={t('signOut.action')}
          loading={signOut.isRunning}
          onPress={signOut.run}
        />
      </PageScroll>
    </Subpage>
  );
}
