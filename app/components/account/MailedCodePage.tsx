import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import {
  MAILED_CODE_MINUTES,
  mailedCodeSchema,
  newPasswordSchema,
} from '@stillpond/contract/routes/accounts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { showToast } from '../../utils/toast';
import { Button } from '../common/buttons/Button';
import { FormTextField } from '../common/fields/FormTextField';
import { PageScroll } from '../common/layout/PageScroll';
import { Subpage } from '../common/layout/Subpage';
import { Text } from '../common/text/Text';
import { AccountIntroduction } from './AccountIntroduction';
import { MAILED_CODE_INPUT, NEW_PASSWORD_INPUT } from './inputProps';
import { SubmitButton } from './SubmitButton';

interface MailedCodePageProps {
  message: string;
  asksForNewPassword?: boolean;
  onSubmit: (answer: { code: string; password: string }) => Promise<void>;
  onResend: () => Promise<void>;
  onBack: () => void;
}

/** The second step of registering, of signing in by code and of resetting a password. */
export function MailedCodePage({
  message,
  asksForNewPassword = false,
  onSubmit,
  onResend,
  onBack,
}: MailedCodePageProps): ReactElement {
  const { t } = useTranslation('account');
  const passwordSchema = asksForNewPassword ? newPasswordSchema : z.string();
  const form = useForm({
    resolver: zodResolver(z.object({ code: mailedCodeSchema, password: passwordSchema })),
    defaultValues: { code: '', password: '' },
  });
  const submission = useFormSubmit(form, onSubmit);
  const resend = useAsyncAction('resendCode', async () => {
    await onResend();
    form.resetField('code');
    showToast(t('code.resent'));
  });
  // The system's back gesture returns to the first step, where the typed details still are.
  usePreventRemove(!submission.isSubmitting, onBack);

  return (
    <Subpage title={t('code.title')} onBack={onBack}>
      <PageScroll>
        <AccountIntroduction>
          <Text variant="small">{message}</Text>
        </AccountIntroduction>
        <FormTextField
          {...MAILED_CODE_INPUT}
          control={form.control}
          name="code"
          label={t('fields.code')}
          hint={t('code.hint', { minutes: MAILED_CODE_MINUTES })}
          autoFocus
          onSubmitEditing={submission.submit}
        />
        {asksForNewPassword && (
          <FormTextField
            {...NEW_PASSWORD_INPUT}
            control={form.control}
            name="password"
            label={t('fields.newPassword')}
            hint={t('fields.newPasswordHint')}
            onSubmitEditing={submission.submit}
          />
        )}
        <SubmitButton
          label={t(asksForNewPassword ? 'code.submitWithPassword' : 'code.submit')}
          submission={submission}
        />
        <Button
          variant="neutral"
          label={t('code.resend')}
          loading={resend.isRunning}
          onPress={resend.run}
        />
      </PageScroll>
    </Subpage>
  );
}
