import type { Post } from '@stillpond/contract/records/community';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { usePostActions } from '../../../hooks/community/usePostActions';
import type { CloseSheet } from '../../../hooks/community/usePostSheet';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { ThreadStore } from '../../../stores/community/threadStore';
import { useSessionStore } from '../../../stores/sessionStore';
import { getAuthorName } from '../../../utils/posts';
import { BottomSheet } from '../../common/overlays/BottomSheet';
import { ListRow } from '../../common/rows/ListRow';
import { EditPostForm } from './EditPostForm';
import { ReportForm } from './ReportForm';

interface PostSheetProps {
  post: Post;
  store: ThreadStore;
  onClose: CloseSheet;
}

/** A post's options, and the form that one of them opens. It is open while it is mounted. */
export function PostSheet({ post, store, onClose }: PostSheetProps): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const [view, setView] = useState<'options' | 'edit' | 'report'>('options');
  const { deletion, blocking } = usePostActions(post, store, onClose);
  const { authorId } = post;
  const isOwn = useSessionStore(({ member }) => member?.id === authorId);
  const name = getAuthorName(post);
  const titles = {
    options: isOwn ? t('options.ownTitle') : t('options.otherTitle', { name }),
    edit: t('edit.title'),
    report: t('report.title'),
  };
  useAnnouncement(view === 'options' ? undefined : titles[view]);

  return (
    <BottomSheet title={titles[view]} visible onClose={() => onClose()}>
      {view === 'edit' && <EditPostForm post={post} store={store} onDone={onClose} />}
      {view === 'report' && <ReportForm post={post} onDone={onClose} />}
      {view === 'options' && isOwn && (
        <View>
          <ListRow icon="create" label={t('common:actions.edit')} onPress={() => setView('edit')} />
          <ListRow
            icon="trash"
            label={t('common:actions.delete')}
            destructive
            trailing={deletion.isRunning && <ActivityIndicator aria-hidden />}
            trailingIcon={null}
            onPress={deletion.run}
          />
        </View>
      )}
      {view === 'options' && !isOwn && (
        <View>
          <ListRow
            icon="flag"
            label={t('report.action')}
            description={t('report.description')}
            onPress={() => setView('report')}
          />
          {authorId !== null && (
            <ListRow
              icon="eye-off"
              label={t('blocking.action', { name })}
              description={t('blocking.description')}
              trailing={blocking.isRunning && <ActivityIndicator aria-hidden />}
              trailingIcon={null}
              onPress={() => blocking.run(authorId)}
            />
          )}
        </View>
      )}
    </BottomSheet>
  );
}
