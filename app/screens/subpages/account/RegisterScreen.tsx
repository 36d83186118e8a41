import { zodResolver } from '@hookform/resolvers/zod';
import { accountRoutes } from '@stillpond/contract/routes/accounts';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AccountIntroduction } from '../../../components/account/AccountIntroduction';
import {
  DISPLAY_NAME_INPUT,
  EMAIL_INPUT,
  NEW_PASSWORD_INPUT,
} from '../../../components/account/inputProps';
import { MailedCodePage } from '../../../components/account/MailedCodePage';
import { SubmitButton } from '../../../components/account/SubmitButton';
import { UploadNotice } from '../../../components/account/UploadNotice';
import { TextLink } from '../../../components/common/buttons/TextLink';
import { FormTextField } from '../../../components/common/fields/FormTextField';
import { PageScroll } from '../../../components/common/layout/PageScroll';
import { Subpage } from '../../../components/common/layout/Subpage';
import { useCloseWithToast } from '../../../hooks/useCloseWithToast';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { type AccountRequest, startRegistration } from '../../../services/accountService';
import { signInWithCode } from '../../../stores/membership';
import type { RootScreenProps } from '../../../types/navigation/root';

type Registration = AccountRequest<'register'>;

export function RegisterScreen({ navigation }: RootScreenProps<'Register'>): ReactElement {
  const { t } = useTranslation('account');
  const closeWithToast = useCloseWithToast();
  const [challenge, setChallenge] = useState<{ id: string; request: Registration } | null>(null);
  const form = useForm({
    resolver: zodResolver(accountRoutes.register.body),
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const submission = useFormSubmit(form, requestCode);

  async function requestCode(request: Registration): Promise<void> {
    setChallenge({ id: await startRegistration(request), request });
  }

  if (challenge) {
    return (
      <MailedCodePage
        message={t('code.sent', { email: challenge.request.email })}
        onSubmit={async ({ code }) => {
          await signInWithCode({ challengeId: challenge.id, code });
          closeWithToast(t('register.done'));
        }}
        onResend={() => requestCode(challenge.request)}
        onBack={() => setChallenge(null)}
      />
    );
  }

  return (
    <Subpage title={t('register.title')}>
      <PageScroll>
        <AccountIntroduction message={t('register.introduction')} />
        <FormTextField
          {...DISPLAY_NAME_INPUT}
          control={form.control}
          name="displayName"
          label={t('fields.displayName')}
          hint={t('fields.displayNameHint')}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('email')}
        />
        <FormTextField
          {...EMAIL_INPUT}
          control={form.control}
          name="email"
          label={t('fields.email')}
          hint={t('fields.emailHint')}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormTextField
          {...NEW_PASSWORD_INPUT}
          control={form.control}
          name="password"
          label={t('fields.password')}
          hint={t('fields.newPasswordHint')}
        />
        <UploadNotice />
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
