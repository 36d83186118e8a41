import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionStore } from '../../../stores/sessionStore';
import { Banner } from '../../common/banner/Banner';

/** Without it, backups would stop unnoticed for a member who seldom opens the journal. */
export function SignInExpiredBanner(): ReactElement | null {
  const { t } = useTranslation(['errors', 'onboarding']);
  const navigation = useNavigation();
  const isSignInExpired = useSessionStore((session) => session.isSignInExpired);

  return isSignInExpired ? (
    <Banner
      message={t('signInExpired')}
      action={{
        label: t('onboarding:welcome.signIn'),
        onPress: () => navigation.navigate('SignIn'),
      }}
    />
  ) : null;
}
