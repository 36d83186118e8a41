import { zodResolver } from '@hookform/resolvers/zod';
import { DAYS_PER_WEEK } from '@stillpond/contract/rules/days';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRecordEditor } from '../../../../hooks/journal/useRecordEditor';
import { useCurrentCourse } from '../../../../hooks/useCurrentCourse';
import { reviewDraftStore } from '../../../../stores/journal/draftStores';
import { saveReview } from '../../../../stores/journal/reviewEditing';
import { surveyStore } from '../../../../stores/recordStores';
import type { EditorSource } from '../../../../types/journal';
import { reviewFormSchema, type ReviewValues } from '../../../../utils/journal/reviewForm';
import { canShareRun } from '../../../../utils/journal/reviewSharing';
import { NumberStepper } from '../../../common/fields/NumberStepper';
import { EditorPage } from '../editor/EditorPage';
import { JournalTextField } from '../editor/JournalTextField';
import { EaseField } from './EaseField';
import { ObstaclesField } from './ObstaclesField';
import { ShareField } from './ShareField';

interface ReviewFormProps {
  source: EditorSource<ReviewValues>;
  onDraftDiscarded: () => void;
}

export function ReviewForm({ source, onDraftDiscarded }: ReviewFormProps): ReactElement {
  const { t } = useTranslation('journal');
  const current = useCurrentCourse();
  const defaultValues = source.draft?.values ?? source.pristineValues;
  const form = useForm({ resolver: zodResolver(reviewFormSchema), defaultValues });
  const editor = useRecordEditor({
    form,
    source,
    draftStore: reviewDraftStore,
    keyPrefix: 'reviews',
    saveRecord: saveReview,
    removeRecord: surveyStore.remove,
    onDraftDiscarded,
  });
  const { control } = form;
  const isPrefilled = source.revision === null && !source.draft;
  // A shared review keeps its switch after its run has ended, so that it can be withdrawn.
  const hasShareSwitch = defaultValues.shared || canShareRun(defaultValues, current);

  return (
    <EditorPage title={t('reviews.title', { week: defaultValues.week })} editor={editor}>
      <Controller
        control={control}
        name="daysPractised"
        render={({ field }) => (
          <NumberStepper
            label={t('reviews.days')}
            hint={isPrefilled ? t('reviews.daysHint') : undefined}
            value={field.value}
            min={0}
            max={DAYS_PER_WEEK}
            formatValue={(count) => t('reviews.dayCount', { count })}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="ease"
        render={({ field, fieldState }) => (
          <EaseField
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="obstacles"
        render={({ field }) => <ObstaclesField value={field.value} onChange={field.onChange} />}
      />
      <JournalTextField
        control={control}
        name="comment"
        label={t('reviews.comment')}
        hint={t('notes.privacy')}
      />
      {hasShareSwitch && (
        <Controller
          control={control}
          name="shared"
          render={({ field }) => (
            <ShareField
              reviewId={source.recordId}
              checked={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
    </EditorPage>
  );
}
