import { Stack } from '@mui/material';
import { moderationRoutes } from '@stillpond/contract/routes/admin/moderation';
import type { ModeratedPost } from '@stillpond/contract/routes/admin/threads';
import type { ReactElement } from 'react';

import { sendRequest } from '../../../api/sendRequest';
import { DialogButton } from '../../../components/DialogButton';
import { ActionButton } from '../ActionButton';
import { EditPostDialog, RemovePostDialog, SuspendDialog } from './postDialogs';

interface PostActionsProps {
  post: ModeratedPost;
  onRemoved?: () => void;
}

/** Prominent for a post that awaits a decision, and quiet for any other. */
export function PostActions({ post, onRemoved }: PostActionsProps): ReactElement {
  const { id, authorId, authorName, editedAt } = post;
  const isFlagged = post.flaggedAt !== null;
  const isHidden = post.status === 'hidden';
  const buttonProps = { size: 'small', variant: isFlagged ? 'outlined' : 'text' } as const;
  return (
    <Stack direction="row" spacing={isFlagged ? 1 : 0} sx={{ flexWrap: 'wrap' }}>
      {isFlagged && (
        <ActionButton
          {...buttonProps}
          doneMessage={isHidden ? 'Restored. Members can see it.' : 'Kept.'}
          onAction={() =>
            sendRequest(moderationRoutes.restorePost, { params: { id }, body: { editedAt } })
          }
        >
          {isHidden ? 'Restore' : 'Keep'}
        </ActionButton>
      )}
      {post.authorRole === 'facilitator' && (
        <DialogButton
          {...buttonProps}
          renderDialog={(close) => <EditPostDialog post={post} onClose={close} />}
        >
          Edit
        </DialogButton>
      )}
      <DialogButton
        {...buttonProps}
        renderDialog={(close) => (
          <RemovePostDialog post={post} onRemoved={onRemoved} onClose={close} />
        )}
      >
        Remove
      </DialogButton>
      {authorId !== null && !post.authorSuspended && (
        <DialogButton
          {...buttonProps}
          renderDialog={(close) => (
            <SuspendDialog memberId={authorId} displayName={authorName} onClose={close} />
          )}
        >
          Suspend author
        </DialogButton>
      )}
    </Stack>
  );
}
