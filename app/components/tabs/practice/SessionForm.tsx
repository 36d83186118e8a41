import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../hooks/useConfirm';
import { useToday } from '../../../hooks/useToday';
import { reportError } from '../../../services/crashService';
import { removeSession, saveSessionForm } from '../../../stores/practiceHistory';
import { getErrorMessage } from '../../../utils/errorMessage';
import { getSessionTitle } from '../../../utils/practiceSession';
import {
  getSessionFormDefaults,
  sessionFormSchema,
  type SessionInput,
} from '../../../utils/sessionForm';
import { showToast } from '../../../utils/toast';
import { Button } from '../../common/buttons/Button';
import { TextLink } from '../../common/buttons/TextLink';
import { FormTextField } from '../../common/fields/FormTextField';
import { PageScroll } from '../../common/layout/PageScroll';
import { Subpage } from '../../common/layout/Subpage';
import { ErrorText } from '../../common/text/ErrorText';
import { FormDateField } from '../../pickers/FormDateField';

interface SessionFormProps {
  session: SessionInput;
  isNew: boolean;
}

export function SessionForm({ session, isNew }: SessionFormProps): ReactElement {
  const { t } = useTranslation(['practice', 'common']);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const today = useToday();
  const schema = sessionFormSchema.refine(({ date }) => date <= today, {
    path: ['date'],
    error: t('editor.futureDateError'),
  });
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(schema),
    defaultValues: getSessionFormDefaults(session),
  });

  async function closeAfterWrite(write: Promise<void>, successMessage: string): Promise<void> {
    try {
      await write;
      showToast(successMessage);
      navigation.goBack();
    } catch (error) {
      reportError(error, 'editPracticeSession');
      setError('root', { message: getErrorMessage(error) });
    }
  }

  const submitForm = handleSubmit((values) =>
    closeAfterWrite(saveSessionForm(session, values), t('editor.saved')),
  );

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('editor.removeTitle'),
      message: t('editor.removeMessage'),
      confirmLabel: t('common:actions.remove'),
      destructive: true,
    });
    if (isConfirmed) {
      await closeAfterWrite(removeSession(session.id), t('editor.removed'));
    }
  }

  const footer = (
    <>
      <ErrorText message={formState.errors.root?.message} />
      <Button
        label={t('common:actions.save')}
        loading={formState.isSubmitting}
        onPress={() => void submitForm()}
      />
    </>
  );

  return (
    <Subpage title={isNew ? t('editor.addTitle') : getSessionTitle(session)} footer={footer}>
      <PageScroll>
        <FormDateField control={control} name="date" label={t('editor.date')} maximumDay={today} />
        <FormTextField
          control={control}
          name="minutes"
          label={t('editor.minutes')}
          inputMode="numeric"
        />
        {session.source !== 'track' && (
          <FormTextField
            control={control}
            name="title"
            label={t('editor.name')}
            placeholder={t('editor.namePlaceholder')}
          />
        )}
        {!isNew && (
          <TextLink
            icon="trash"
            color="danger"
            label={t('editor.remove')}
            onPress={() => void confirmRemoval()}
          />
        )}
      </PageScroll>
    </Subpage>
  );
}
