import { LIMITS } from '@stillpond/contract/limits';
import { audienceSchema } from '@stillpond/contract/records/community';
import { threadRoutes } from '@stillpond/contract/routes/community';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ChipGroup } from '../../../components/common/chips/ChipGroup';
import { FieldFrame } from '../../../components/common/fields/FieldFrame';
import { FormTextField } from '../../../components/common/fields/FormTextField';
import { PageScroll } from '../../../components/common/layout/PageScroll';
import { Subpage } from '../../../components/common/layout/Subpage';
import { IconLabel } from '../../../components/common/text/IconLabel';
import { DraftActions } from '../../../components/community/drafts/DraftActions';
import { HelpLink } from '../../../components/community/HelpLink';
import { useDraftForm } from '../../../hooks/community/useDraftForm';
import { useHasGroup } from '../../../hooks/community/useHasGroup';
import { useCloseWithToast } from '../../../hooks/useCloseWithToast';
import { feedStore, postThread } from '../../../stores/community/feedStore';
import type { RootScreenProps } from '../../../types/navigation/root';

export function NewThreadScreen({ route }: RootScreenProps<'NewThread'>): ReactElement {
  const { t } = useTranslation('community');
  const closeWithToast = useCloseWithToast();
  const hasGroup = useHasGroup();
  const { form, submission, ...draft } = useDraftForm({
    draftKey: 'thread',
    schema: threadRoutes.create.body,
    pristineValues: {
      title: '',
      body: '',
      audience: route.params.isForGroup ? 'group' : 'everyone',
    },
    sentRecords: useStore(feedStore, ({ values }) => values.all?.items),
    async send(values) {
      const { status } = await postThread(values);
      closeWithToast(t(status === 'hidden' ? 'held' : 'newThread.posted'));
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'audience' });
  const audience = field.value ?? 'everyone';
  const fieldProps = { control: form.control, readOnly: submission.isSubmitting };

  return (
    <Subpage title={t('newThread.title')}>
      <PageScroll>
        {/* A draft for a group keeps the choice in reach after its author has left the group. */}
        {(hasGroup || audience === 'group') && (
          <FieldFrame label={t('newThread.audienceLabel')} error={fieldState.error?.message}>
            <ChipGroup
              label={t('newThread.audienceLabel')}
              options={audienceSchema.options.map((value) => ({
                value,
                label: t(`newThread.audiences.${value}`),
              }))}
              value={audience}
              onChange={field.onChange}
            />
          </FieldFrame>
        )}
        <IconLabel icon="eye" label={t(`newThread.audienceHints.${audience}`)} />
        <FormTextField
          {...fieldProps}
          name="title"
          label={t('newThread.titleLabel')}
          characterLimit={LIMITS.threadTitleLength.max}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('body')}
        />
        <FormTextField
          {...fieldProps}
          name="body"
          label={t('newThread.bodyLabel')}
          placeholder={t('newThread.bodyPlaceholder')}
          multiline
          characterLimit={LIMITS.postLength}
        />
        <DraftActions submitLabel={t('newThread.submit')} submission={submission} draft={draft} />
        <HelpLink align="center" />
      </PageScroll>
    </Subpage>
  );
}
