import type { Post } from '@stillpond/contract/records/community';
import { useEffect, useState } from 'react';

import { showToast } from '../../utils/toast';

export type CloseSheet = (toastMessage?: string) => void;

interface PostSheetControl {
  selectedPost: Post | undefined;
  openSheet: (post: Post) => void;
  closeSheet: CloseSheet;
}

export function usePostSheet(): PostSheetControl {
  const [state, setState] = useState<{ selectedPost?: Post; toastMessage?: string }>({});

  // A sheet hosts its own toasts, so one that was shown before it closed would close with it.
  useEffect(() => {
    if (state.toastMessage !== undefined) {
      showToast(state.toastMessage);
    }
  }, [state]);

  return {
    selectedPost: state.selectedPost,
    openSheet: (selectedPost) => setState({ selectedPost }),
    closeSheet: (toastMessage) => setState({ toastMessage }),
  };
}
