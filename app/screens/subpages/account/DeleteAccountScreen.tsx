import { zodResolver } from '@hookform/resolvers/zod';
import { accountRoutes } from '@stillpond/contract/routes/accounts';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CURRENT_PASSWORD_INPUT } from '../../../components/account/inputProps';
import { SubmitButton } from '../../../components/account/SubmitButton';
import { TextLink } from '../../../components/common/buttons/TextLink';
import { FieldFrame } from '../../../components/common/fields/FieldFrame';
import { FormTextField } from '../../../components/common/fields/FormTextField';
import { PageScroll } from '../../../components/common/layout/PageScroll';
import { Subpage } from '../../../components/common/layout/Subpage';
import { RadioGroup } from '../../../components/common/rows/RadioGroup';
import { Text } from '../../../components/common/text/Text';
import { useCloseWithToast } from '../../../hooks/useCloseWithToast';
import { useConfirm } from '../../../hooks/useConfirm';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { deleteAccount } from '../../../stores/membership';
import type { RootScreenProps } from '../../../types/navigation/root';

export function DeleteAccountScreen({
  navigation,
}: RootScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const confirm = useConfirm();
  const closeWithToast = useCloseWithToast();
  const [keepsJournal, setKeepsJournal] = useState(true);
  const form = useForm({
    resolver: zodResolver(accountRoutes.deleteAccount.body),
    defaultValues: { password: '' },
  });
  const submission = useFormSubmit(form, async ({ password }) => {
    const isConfirmed = await confirm({
      title: t('deletion.confirmTitle'),
      message: t(keepsJournal ? 'deletion.confirmKeep' : 'deletion.confirmErase'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (isConfirmed) {
      await deleteAccount(password, keepsJournal);
      closeWithToast(t('deletion.done'));
    }
  });

  return (
    <Subpage title={t('deletion.title')}>
      <PageScroll>
        <Text>{t('deletion.introduction')}</Text>
        <FieldFrame label={t('deletion.journalChoice')}>
          <RadioGroup
            label={t('deletion.journalChoice')}
            options={[
              {
                value: true,
                label: t('deletion.keep'),
                description: t('deletion.keepDescription'),
              },
              { value: false, label: t('deletion.erase') },
            ]}
            value={keepsJournal}
            onChange={setKeepsJournal}
          />
        </FieldFrame>
        <FormTextField
          {...CURRENT_PASSWORD_INPUT}
          control={form.control}
          name="password"
          label={t('fields.password')}
          onSubmitEditing={submission.submit}
        />
        <SubmitButton variant="danger" label={t('deletion.submit')} submission={submission} />
        <TextLink
          align="center"
          label={t('signIn.resetPassword')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </PageScroll>
    </Subpage>
  );
}
