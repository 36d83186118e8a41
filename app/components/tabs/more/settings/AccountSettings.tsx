import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '../../../../hooks/useSignOut';
import { useSessionStore } from '../../../../stores/sessionStore';
import { ListRow } from '../../../common/rows/ListRow';
import { RowGroup } from '../../../common/rows/RowGroup';

export function AccountSettings(): ReactElement {
  const { t } = useTranslation('more', { keyPrefix: 'settings.account' });
  const navigation = useNavigation();
  const member = useSessionStore((state) => state.member);
  const isSignInExpired = useSessionStore((state) => state.isSignInExpired);
  const signOut = useSignOut();

  if (member) {
    return (
      <RowGroup title={t('title')}>
        <ListRow
          icon="person"
          label={t('manage')}
          description={member.displayName}
          onPress={() => navigation.navigate('Account')}
        />
        <ListRow icon="log-out" label={t('signOut')} trailingIcon={null} onPress={signOut.run} />
        {!isSignInExpired && (
          <ListRow
            destructive
            icon="trash"
            label={t('delete')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        )}
      </RowGroup>
    );
  }
  return (
    <RowGroup title={t('title')}>
      <ListRow
        icon="person-add"
        label={t('register')}
        description={t('registerDescription')}
        onPress={() => navigation.navigate('Register')}
      />
      <ListRow
        icon="log-in"
        label={t('signIn')}
        description={t('signInDescription')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </RowGroup>
  );
}
