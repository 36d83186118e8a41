import { zodResolver } from '@hookform/resolvers/zod';
import { accountRoutes } from '@stillpond/contract/routes/accounts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DISPLAY_NAME_INPUT } from '../../../components/account/inputProps';
import { SubmitButton } from '../../../components/account/SubmitButton';
import { FormTextField } from '../../../components/common/fields/FormTextField';
import { PageScroll } from '../../../components/common/layout/PageScroll';
import { Subpage } from '../../../components/common/layout/Subpage';
import { useCloseWithToast } from '../../../hooks/useCloseWithToast';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { renameMember } from '../../../stores/membership';
import { useSessionStore } from '../../../stores/sessionStore';

export function ChangeNameScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const closeWithToast = useCloseWithToast();
  const displayName = useSessionStore((state) => state.member?.displayName ?? '');
  const form = useForm({
    resolver: zodResolver(accountRoutes.changeDisplayName.body),
    defaultValues: { displayName },
  });
  const submission = useFormSubmit(form, async (values) => {
    await renameMember(values);
    closeWithToast(t('changeName.done'));
  });

  return (
    <Subpage title={t('changeName.title')}>
      <PageScroll>
        <FormTextField
          {...DISPLAY_NAME_INPUT}
          control={form.control}
          name="displayName"
          label={t('fields.displayName')}
          hint={t('fields.displayNameHint')}
          autoFocus
          onSubmitEditing={submission.submit}
        />
        <SubmitButton label={t('common:actions.save')} submission={submission} />
      </PageScroll>
    </Subpage>
  );
}
