import { useNotify } from 'react-admin';
import { useNavigate } from 'react-router';

import { SKIP_UNSAVED_WARNING } from './UnsavedWorkGuard';

/** Returns a function that confirms a save or delete with `message` and leaves for `path`. */
export function useFinishEditing(): (message: string, path: string) => void {
  const notify = useNotify();
  const navigate = useNavigate();
  return (message, path) => {
    notify(message);
    void navigate(path, SKIP_UNSAVED_WARNING);
  };
}
