import { useFormState } from 'react-hook-form';

import { useIsUploading } from '../../api/uploads';

export function useHasUnsavedChanges(): boolean {
  // `isDirty` alone is also true when an input that has no default value mounts.
  const { isDirty, dirtyFields } = useFormState();
  const isUploading = useIsUploading();
  return isUploading || (isDirty && Object.keys(dirtyFields).length > 0);
}
