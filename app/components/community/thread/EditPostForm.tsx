import { LIMITS } from '@stillpond/contract/limits';
import type { Post } from '@stillpond/contract/records/community';
import { postBodySchema, threadTitleSchema } from '@stillpond/contract/routes/posting';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useDraftForm } from '../../../hooks/community/useDraftForm';
import type { CloseSheet } from '../../../hooks/community/usePostSheet';
import { updatePost } from '../../../services/communityService';
import { guardRequest } from '../../../stores/community/memberAccess';
import type { ThreadStore } from '../../../stores/community/threadStore';
import { isThread } from '../../../utils/posts';
import { FormTextField } from '../../common/fields/FormTextField';
import { DraftActions } from '../drafts/DraftActions';

const formSchema = z.object({ title: threadTitleSchema.optional(), body: postBodySchema });

interface EditPostFormProps {
  post: Post;
  store: ThreadStore;
  onDone: CloseSheet;
}

export function EditPostForm({ post, store, onDone }: EditPostFormProps): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const { form, submission, ...draft } = useDraftForm({
    draftKey: `edit/${post.id}`,
    schema: formSchema,
    pristineValues: isThread(post) ? { title: post.title, body: post.body } : { body: post.body },
    async send({ title, body }) {
      const savedPost = await guardRequest(updatePost(post, { title, body }));
      store.applyEvent(
        isThread(savedPost)
          ? { type: 'threadSaved', thread: savedPost }
          : { type: 'replySaved', reply: savedPost },
      );
      onDone(t(savedPost.status === 'hidden' ? 'held' : 'edit.saved'));
    },
  });
  const fieldProps = { control: form.control, readOnly: submission.isSubmitting };

  return (
    <>
      {isThread(post) && (
        <FormTextField
          {...fieldProps}
          name="title"
          label={t('newThread.titleLabel')}
          characterLimit={LIMITS.threadTitleLength.max}
        />
      )}
      <FormTextField
        {...fieldProps}
        name="body"
        label={t('newThread.bodyLabel')}
        multiline
        characterLimit={LIMITS.postLength}
      />
      <DraftActions submitLabel={t('common:actions.save')} submission={submission} draft={draft} />
    </>
  );
}
