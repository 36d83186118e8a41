import { zodResolver } from '@hookform/resolvers/zod';
import { accessRoutes } from '@stillpond/contract/routes/access';
import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { reportError } from '../../services/crashService';
import { joinWithCode } from '../../stores/enrolment';
import { clearInvitation, useInvitationStore } from '../../stores/invitationStore';
import { hasErrorCode } from '../../utils/apiError';
import { getErrorMessage } from '../../utils/errorMessage';
import { Button } from '../common/buttons/Button';
import { FormTextField } from '../common/fields/FormTextField';

const codeFormSchema = accessRoutes.validateCode.body.pick({ code: true });

interface AccessCodeFormProps {
  submitLabel: string;
  hint?: string;
  onJoined?: () => void;
}

export function AccessCodeForm({ submitLabel, hint, onJoined }: AccessCodeFormProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const invitedCode = useInvitationStore((invitation) => invitation.code);
  const { control, formState, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: '' },
  });

  useEffect(() => {
    if (invitedCode !== null) {
      reset({ code: invitedCode });
      clearInvitation();
    }
  }, [invitedCode, reset]);

  const submitCode = handleSubmit(async ({ code }) => {
    try {
      await joinWithCode(code);
      onJoined?.();
    } catch (error) {
      reportError(error, 'joinWithCode');
      const isRefused = hasErrorCode(error, 'code_not_recognised', 'code_revoked');
      setError('code', { message: isRefused ? t('code.notRecognised') : getErrorMessage(error) });
    }
  });

  function handlePress(): void {
    if (!formState.isSubmitting) {
      void submitCode();
    }
  }

  return (
    <>
      <FormTextField
        control={control}
        name="code"
        label={t('code.label')}
        hint={hint}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={handlePress}
        style={styles.code}
      />
      <Button label={submitLabel} loading={formState.isSubmitting} onPress={handlePress} />
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontWeight: '700', letterSpacing: 2 },
});
