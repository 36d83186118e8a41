import { useContentStore } from '../../stores/contentStore';

/** Whether the access code belongs to a taught group. */
export function useHasGroup(): boolean {
  return useContentStore(({ groups }) => groups.length > 0);
}
