import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextLink } from '../common/buttons/TextLink';

export function HelpLink({ align }: { align?: 'center' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <TextLink label={t('needHelp')} align={align} onPress={() => navigation.navigate('Help')} />
  );
}
