import { zodResolver } from '@hookform/resolvers/zod';
import { accountRoutes } from '@stillpond/contract/routes/accounts';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AccountIntroduction } from '../../../components/account/AccountIntroduction';
import {
  CURRENT_PASSWORD_INPUT,
  EMAIL_INPUT,
  NEXT_KEY_INPUT,
} from '../../../components/account/inputProps';
import { MailedCodePage } from '../../../components/account/MailedCodePage';
import { NotesBackupSwitch } from '../../../components/account/NotesBackupSwitch';
import { SubmitButton } from '../../../components/account/SubmitButton';
import { Button } from '../../../components/common/buttons/Button';
import { TextLink } from '../../../components/common/buttons/TextLink';
import { FormTextField } from '../../../components/common/fields/FormTextField';
import { PageScroll } from '../../../components/common/layout/PageScroll';
import { Subpage } from '../../../components/common/layout/Subpage';
import { RowGroup } from '../../../components/common/rows/RowGroup';
import { Text } from '../../../components/common/text/Text';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCloseWithToast } from '../../../hooks/useCloseWithToast';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { type AccountRequest, requestMailedCode } from '../../../services/accountService';
import {
  signInWithCode,
  signInWithNewPassword,
  signInWithPassword,
} from '../../../stores/membership';
import { useSessionStore } from '../../../stores/sessionStore';

type CodeRequest = AccountRequest<'requestCode'>;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('account');
  const closeWithToast = useCloseWithToast();
  const { member, isSignInExpired } = useSessionStore();
  const [challenge, setChallenge] = useState<{ id: string; request: CodeRequest } | null>(null);
  const form = useForm({
    resolver: zodResolver(accountRoutes.login.body),
    defaultValues: { email: member?.email ?? '', password: '' },
  });
  const submission = useFormSubmit(form, async (credentials) => {
    await signInWithPassword(credentials);
    closeWithToast(t('signIn.done'));
  });
  const codeRequest = useAsyncAction('requestCode', async (purpose: CodeRequest['purpose']) => {
    if (await form.trigger('email', { shouldFocus: true })) {
      await requestCode({ email: form.getValues('email').trim(), purpose });
    }
  });

  async function requestCode(request: CodeRequest): Promise<void> {
    setChallenge({ id: await requestMailedCode(request), request });
  }

  if (challenge) {
    const isReset = challenge.request.purpose === 'resetPassword';
    return (
      <MailedCodePage
        message={t('code.sentIfRegistered', { email: challenge.request.email })}
        asksForNewPassword={isReset}
        onSubmit={async ({ code, password }) => {
          const answer = { challengeId: challenge.id, code };
          await (isReset ? signInWithNewPassword({ ...answer, password }) : signInWithCode(answer));
          closeWithToast(t('signIn.done'));
        }}
        onResend={() => requestCode(challenge.request)}
        onBack={() => setChallenge(null)}
      />
    );
  }

  return (
    <Subpage title={t('signIn.title')}>
      <PageScroll>
        <AccountIntroduction>
          <Text variant="small">
            {t(isSignInExpired ? 'signIn.expired' : 'signIn.introduction')}
          </Text>
        </AccountIntroduction>
        <RowGroup>
          <NotesBackupSwitch />
        </RowGroup>
        <FormTextField
          {...EMAIL_INPUT}
          control={form.control}
          name="email"
          label={t('fields.email')}
          {...NEXT_KEY_INPUT}
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormTextField
          {...CURRENT_PASSWORD_INPUT}
          control={form.control}
          name="password"
          label={t('fields.password')}
          enterKeyHint="go"
          onSubmitEditing={submission.submit}
        />
        <SubmitButton label={t('signIn.submit')} submission={submission} />
        <Button
          variant="neutral"
          label={t('signIn.useCode')}
          loading={codeRequest.isRunning}
          onPress={() => codeRequest.run('signIn')}
        />
        <TextLink
          align="center"
          label={t('signIn.resetPassword')}
          onPress={() => codeRequest.run('resetPassword')}
        />
      </PageScroll>
    </Subpage>
  );
}
