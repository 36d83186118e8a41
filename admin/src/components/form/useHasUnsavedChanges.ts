import { useFormState } from 'react-hook-form';

export function useHasUnsavedChanges(): boolean {
  // `isDirty` alone is also true when an input that has no default value mounts.
  const { isDirty, dirtyFields } = useFormState();
  return isDirty && Object.keys(dirtyFields).length > 0;
}
