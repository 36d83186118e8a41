import { zodResolver } from '@hookform/resolvers/zod';
import { accountRoutes } from '@stillpond/contract/routes/accounts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  CURRENT_PASSWORD_INPUT,
  NEW_PASSWORD_INPUT,
  NEXT_KEY_INPUT,
} from '../../../components/account/inputProps';
import { SubmitButton } from '../../../components/account/SubmitButton';
import { TextLink } from '../../../components/common/buttons/TextLink';
import { FormTextField } from '../../../components/common/fields/FormTextField';
import { PageScroll } from '../../../components/common/layout/PageScroll';
import { Subpage } from '../../../components/common/layout/Subpage';
import { Text } from '../../../components/common/text/Text';
import { useCloseWithToast } from '../../../hooks/useCloseWithToast';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { changePassword } from '../../../services/accountService';
import type { RootScreenProps } from '../../../types/navigation/root';

export function ChangePasswordScreen({
  navigation,
}: RootScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const closeWithToast = useCloseWithToast();
  const form = useForm({
    resolver: zodResolver(accountRoutes.changePassword.body),
    defaultValues: { currentPassword: '', password: '' },
  });
  const submission = useFormSubmit(form, async (values) => {
    await changePassword(values);
    closeWithToast(t('changePassword.done'));
  });

  return (
    <Subpage title={t('changePassword.title')}>
      <PageScroll>
        <Text color="textMuted">{t('changePassword.introduction')}</Text>
        <FormTextField
          {...CURRENT_PASSWORD_INPUT}
          control={form.control}
          name="currentPassword"
          label={t('fields.currentPassword')}
          {...NEXT_KEY_INPUT}
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormTextField
          {...NEW_PASSWORD_INPUT}
          control={form.control}
          name="password"
          label={t('fields.newPassword')}
          hint={t('fields.newPasswordHint')}
          onSubmitEditing={submission.submit}
        />
        <SubmitButton label={t('common:actions.save')} submission={submission} />
        <TextLink
          align="center"
          label={t('signIn.resetPassword')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </PageScroll>
    </Subpage>
  );
}
