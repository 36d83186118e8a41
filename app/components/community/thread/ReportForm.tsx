import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type Post, REPORT_REASONS } from '@stillpond/contract/records/community';
import { MAX_REPORT_TEXT_LENGTH, safetyRoutes } from '@stillpond/contract/routes/community';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { CloseSheet } from '../../../hooks/community/usePostSheet';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { reportPost } from '../../../services/communityService';
import { SubmitButton } from '../../account/SubmitButton';
import { Banner } from '../../common/banner/Banner';
import { FieldFrame } from '../../common/fields/FieldFrame';
import { FormTextField } from '../../common/fields/FormTextField';
import { RadioGroup } from '../../common/rows/RadioGroup';

interface ReportFormProps {
  post: Post;
  onDone: CloseSheet;
}

export function ReportForm({ post, onDone }: ReportFormProps): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const navigation = useNavigation();
  const schema = z.object({
    reason: z.enum(REPORT_REASONS, t('report.reasonRequired')),
    note: safetyRoutes.report.body.shape.note,
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { note: '' } });
  const reason = useController({ control: form.control, name: 'reason' });
  const submission = useFormSubmit(form, async (values) => {
    await reportPost(post, values);
    onDone(t('report.done'));
  });

  function openHelp(): void {
    onDone();
    navigation.navigate('Help');
  }

  return (
    <>
      <FieldFrame label={t('report.reasonLabel')} error={reason.fieldState.error?.message}>
        <RadioGroup
          label={t('report.reasonLabel')}
          options={REPORT_REASONS.map((value) => ({ value, label: t(`report.reasons.${value}`) }))}
          value={reason.field.value}
          onChange={reason.field.onChange}
        />
      </FieldFrame>
      {reason.field.value === 'risk' && (
        <Banner
          tone="accent"
          message={t('report.riskAdvice')}
          action={{ label: t('common:needHelp'), onPress: openHelp }}
          announce
        />
      )}
      <FormTextField
        control={form.control}
        name="note"
        label={t('report.noteLabel')}
        hint={t('report.privacy')}
        characterLimit={MAX_REPORT_TEXT_LENGTH}
      />
      <SubmitButton label={t('report.submit')} submission={submission} />
    </>
  );
}
