import type { ReactElement } from 'react';

import { EditorPlaceholder } from '../../../components/tabs/journal/editor/EditorPlaceholder';
import { ReviewForm } from '../../../components/tabs/journal/reviews/ReviewForm';
import { useEditorSource } from '../../../hooks/journal/useEditorSource';
import { loadReviewSource } from '../../../stores/journal/reviewEditing';
import type { RootScreenProps } from '../../../types/navigation/root';

export function ReviewFormScreen({ route }: RootScreenProps<'ReviewForm'>): ReactElement {
  const { source, status, reload } = useEditorSource(loadReviewSource, route.params);

  if (!source) {
    return <EditorPlaceholder hasFailed={status === 'failed'} onRetry={reload} />;
  }
  return <ReviewForm source={source} onDraftDiscarded={reload} />;
}
