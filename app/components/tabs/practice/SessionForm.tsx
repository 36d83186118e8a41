import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCloseWithToast } from '../../../hooks/useCloseWithToast';
import { useConfirm } from '../../../hooks/useConfirm';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useToday } from '../../../hooks/useToday';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { removeSession, saveSessionForm } from '../../../stores/practiceHistory';
import { getSessionTitle } from '../../../utils/practice/practiceSession';
import {
  getSessionFormDefaults,
  sessionFormSchema,
  type SessionInput,
} from '../../../utils/practice/sessionForm';
import { SubmitButton } from '../../account/SubmitButton';
import { TextLink } from '../../common/buttons/TextLink';
import { FormTextField } from '../../common/fields/FormTextField';
import { PageScroll } from '../../common/layout/PageScroll';
import { Subpage } from '../../common/layout/Subpage';
import { FormDateField } from '../../pickers/FormDateField';

interface SessionFormProps {
  session: SessionInput;
  isNew: boolean;
}

export function SessionForm({ session, isNew }: SessionFormProps): ReactElement {
  const { t } = useTranslation(['practice', 'common']);
  const closeWithToast = useCloseWithToast();
  const confirm = useConfirm();
  const today = useToday();
  const schema = sessionFormSchema.refine(({ date }) => date <= today, {
    path: ['date'],
    error: t('editor.futureDateError'),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: getSessionFormDefaults(session),
  });
  const { control } = form;
  const disableGuard = useUnsavedChangesGuard(form.formState.isDirty);

  const submission = useFormSubmit(form, async (values) => {
    await saveSessionForm(session, values);
    disableGuard();
    closeWithToast(t('editor.saved'));
  });
  const removal = useAsyncAction('removeSession', async () => {
    const isConfirmed = await confirm({
      title: t('editor.removeTitle'),
      message: t('editor.removeMessage'),
      confirmLabel: t('common:actions.remove'),
      destructive: true,
    });
    if (isConfirmed) {
      await removeSession(session.id);
      disableGuard();
      closeWithToast(t('editor.removed'));
    }
  });

  return (
    <Subpage
      title={isNew ? t('editor.addTitle') : getSessionTitle(session)}
      footer={<SubmitButton label={t('common:actions.save')} submission={submission} />}
    >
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
          <TextLink icon="trash" color="danger" label={t('editor.remove')} onPress={removal.run} />
        )}
      </PageScroll>
    </Subpage>
  );
}
