import { zodResolver } from '@hookform/resolvers/zod';
import { accountRoutes } from '@stillpond/contract/routes/accounts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AccountIntroduction } from '../../../components/account/AccountIntroduction';
import {
  DISPLAY_NAME_INPUT,
  EMAIL_INPUT,
  NEW_PASSWORD_INPUT,
  NEXT_KEY_INPUT,
} from '../../../components/account/inputProps';
import { MailedCodePage } from '../../../components/account/MailedCodePage';
import { NotesBackupSwitch } from '../../../components/account/NotesBackupSwitch';
import { SubmitButton } from '../../../components/account/SubmitButton';
import { TextLink } from '../../../components/common/buttons/TextLink';
import { FormTextField } from '../../../components/common/fields/FormTextField';
import { PageScroll } from '../../../components/common/layout/PageScroll';
import { Subpage } from '../../../components/common/layout/Subpage';
import { RowGroup } from '../../../components/common/rows/RowGroup';
import { Text } from '../../../components/common/text/Text';
import { useCloseWithToast } from '../../../hooks/useCloseWithToast';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useRegistration } from '../../../hooks/useRegistration';
import type { RootScreenProps } from '../../../types/navigation/root';

export function RegisterScreen({ navigation }: RootScreenProps<'Register'>): ReactElement {
  const { t } = useTranslation('account');
  const closeWithToast = useCloseWithToast();
  const registration = useRegistration();
  const form = useForm({
    resolver: zodResolver(accountRoutes.register.body),
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const submission = useFormSubmit(form, registration.requestCode);

  if (registration.challenge) {
    const { challenge } = registration;
    return (
      <MailedCodePage
        message={t('code.sent', { email: challenge.request.email })}
        onSubmit={async ({ code }) => {
          await registration.confirmCode(challenge, code);
          closeWithToast(t('register.done'));
        }}
        onResend={() => registration.requestCode(challenge.request)}
        onBack={registration.cancel}
      />
    );
  }

  return (
    <Subpage title={t('register.title')}>
      <PageScroll>
        <AccountIntroduction>
          <Text variant="small">{t('register.introduction')}</Text>
        </AccountIntroduction>
        <RowGroup>
          <NotesBackupSwitch />
        </RowGroup>
        <FormTextField
          {...DISPLAY_NAME_INPUT}
          control={form.control}
          name="displayName"
          label={t('fields.displayName')}
          hint={t('fields.displayNameHint')}
          {...NEXT_KEY_INPUT}
          onSubmitEditing={() => form.setFocus('email')}
        />
        <FormTextField
          {...EMAIL_INPUT}
          control={form.control}
          name="email"
          label={t('fields.email')}
          hint={t('fields.emailHint')}
          {...NEXT_KEY_INPUT}
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormTextField
          {...NEW_PASSWORD_INPUT}
          control={form.control}
          name="password"
          label={t('fields.password')}
          hint={t('fields.newPasswordHint')}
          enterKeyHint="go"
          onSubmitEditing={submission.submit}
        />
        <SubmitButton label={t('register.submit')} submission={submission} />
        <TextLink
          align="center"
          label={t('register.signIn')}
          onPress={() => navigation.replace('SignIn')}
        />
      </PageScroll>
    </Subpage>
  );
}
