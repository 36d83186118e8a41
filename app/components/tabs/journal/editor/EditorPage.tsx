import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordEditor } from '../../../../hooks/journal/useRecordEditor';
import { SubmitButton } from '../../../account/SubmitButton';
import { Banner } from '../../../common/banner/Banner';
import { IconButton } from '../../../common/buttons/IconButton';
import { PageScroll } from '../../../common/layout/PageScroll';
import { Subpage } from '../../../common/layout/Subpage';

interface EditorPageProps {
  title: string;
  editor: RecordEditor;
  children: ReactNode;
}

/** The frame of the note editor and the review form. */
export function EditorPage({ title, editor, children }: EditorPageProps): ReactElement {
  const { t } = useTranslation(['journal', 'common']);
  const { submission, hasDraftWriteFailed, discardDraft, deletion } = editor;
  const draftError = hasDraftWriteFailed ? t('drafts.writeFailed') : undefined;
  const errorMessage = submission.errorMessage ?? draftError;

  return (
    <Subpage
      title={title}
      action={
        deletion && (
          <IconButton
            icon="trash-outline"
            iconSize={22}
            label={deletion.label}
            onPress={deletion.run}
          />
        )
      }
      footer={
        <SubmitButton
          label={t('common:actions.save')}
          submission={{ ...submission, errorMessage }}
        />
      }
    >
      <PageScroll>
        {discardDraft && (
          <Banner
            tone="accent"
            icon="pencil"
            message={t('drafts.restored')}
            action={{ label: t('drafts.discard'), onPress: discardDraft }}
          />
        )}
        {children}
      </PageScroll>
    </Subpage>
  );
}
