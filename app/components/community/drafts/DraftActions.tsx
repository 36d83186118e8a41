import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DraftStatus } from '../../../hooks/community/useDraftForm';
import { useConfirm } from '../../../hooks/useConfirm';
import type { FormSubmission } from '../../../hooks/useFormSubmit';
import { SubmitButton } from '../../account/SubmitButton';
import { TextLink } from '../../common/buttons/TextLink';
import { DraftNotices } from './DraftNotices';

interface DraftActionsProps {
  submitLabel: string;
  submission: FormSubmission;
  draft: DraftStatus;
}

/** The end of a form that keeps a draft. */
export function DraftActions({ submitLabel, submission, draft }: DraftActionsProps): ReactElement {
  const { t } = useTranslation('community');
  const confirm = useConfirm();

  async function confirmDiscard(): Promise<void> {
    const options = { title: t('draft.discardTitle'), confirmLabel: t('draft.discardConfirm') };
    if (await confirm({ ...options, destructive: true })) {
      draft.discardDraft();
    }
  }

  return (
    <>
      <DraftNotices draft={draft} />
      <SubmitButton label={submitLabel} submission={submission} />
      {draft.hasDraft && (
        <TextLink
          label={t('draft.discard')}
          color="textMuted"
          align="center"
          disabled={submission.isSubmitting}
          onPress={() => void confirmDiscard()}
        />
      )}
    </>
  );
}
