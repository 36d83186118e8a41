import { moderationRoutes } from '@stillpond/contract/routes/admin/moderation';
import { type ModeratedPost, staffThreadRoutes } from '@stillpond/contract/routes/admin/threads';
import { identity } from 'es-toolkit';
import type { ReactElement } from 'react';
import { TextInput } from 'react-admin';

import { useRouteMutation } from '../../../api/routeHooks';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { FormDialog } from '../../../components/form/FormDialog';
import { ParagraphInput } from '../../../components/form/ParagraphInput';
import { getPostNoun } from './describePost';

interface PostDialogProps {
  post: ModeratedPost;
  onClose: () => void;
}

interface SuspendDialogProps {
  memberId: string;
  displayName: string;
  onClose: () => void;
}

export function EditPostDialog({ post, onClose }: PostDialogProps): ReactElement {
  const { mutateAsync: editPost } = useRouteMutation(staffThreadRoutes.editPost, 'Saved.');
  const noun = getPostNoun(post);
  return (
    <FormDialog
      title={`Edit the ${noun}`}
      submitLabel="Save"
      schema={staffThreadRoutes.editPost.body}
      defaultValues={{ title: post.threadTitle, body: post.body }}
      onSubmit={(body) => editPost({ params: { id: post.id }, body }).then(onClose)}
      onClose={onClose}
    >
      {noun === 'thread' && <TextInput source="title" label="Title" parse={identity} />}
      <ParagraphInput source="body" label="Text" minRows={5} />
    </FormDialog>
  );
}

export function RemovePostDialog({
  post,
  onRemoved,
  onClose,
}: PostDialogProps & { onRemoved?: () => void }): ReactElement {
  const { mutateAsync: removePost } = useRouteMutation(moderationRoutes.removePost, 'Removed.');
  const noun = getPostNoun(post);
  return (
    <ConfirmDialog
      title={`Remove this ${noun}?`}
      confirmLabel={`Remove the ${noun}`}
      isDestructive
      onConfirm={async () => {
        await removePost({ params: { id: post.id } });
        onClose();
        onRemoved?.();
      }}
      onClose={onClose}
    >
      {noun === 'thread' ? 'The thread and all its replies' : 'The reply'} will be erased for
      everyone. This cannot be undone.
    </ConfirmDialog>
  );
}

export function SuspendDialog({
  memberId,
  displayName,
  onClose,
}: SuspendDialogProps): ReactElement {
  const { mutateAsync: suspendMember } = useRouteMutation(
    moderationRoutes.suspendMember,
    'Suspended.',
  );
  return (
    <ConfirmDialog
      title={`Suspend ${displayName}?`}
      confirmLabel="Suspend"
      isDestructive
      onConfirm={() => suspendMember({ params: { id: memberId } }).then(onClose)}
      onClose={onClose}
    >
      They will not be able to read or post in the community until you lift the suspension. Their
      course, journal and Contact stay open, and their posts stay unless you remove them.
    </ConfirmDialog>
  );
}
