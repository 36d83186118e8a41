import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../common/banner/Banner';

export function SignInBanner(): ReactElement {
  const { t } = useTranslation('contact');
  const navigation = useNavigation();

  return (
    <Banner
      tone="accent"
      icon="key"
      message={t('signInExpired')}
      action={{ label: t('signIn'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
