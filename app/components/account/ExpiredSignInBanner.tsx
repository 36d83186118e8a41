import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../common/banner/Banner';

export function ExpiredSignInBanner(): ReactElement {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();

  return (
    <Banner
      icon="cloud-offline"
      title={t('status.expired')}
      message={t('status.expiredMessage')}
      action={{ label: t('actions.signIn'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
