import type { Upload, UploadKind } from '@stillpond/contract/routes/admin/uploads';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { UPLOAD_MUTATION_KEY, uploadFile } from '../../api/uploads';

/** An upload that is waiting, running or has failed. */
export interface UploadTask {
  id: number;
  file: File;
  abortController: AbortController;
  /** From 0 to 1, or null until the upload starts. */
  progress: number | null;
  error?: Error;
}

interface UploadQueue {
  tasks: UploadTask[];
  addFiles: (files: File[]) => void;
  /** Cancels the task if it is still running. */
  removeTask: (task: UploadTask) => void;
}

/** Uploads files in order, one at a time. Unmounting cancels the unfinished ones. */
export function useUploadQueue(
  kind: UploadKind,
  onUploaded: (upload: Upload) => void,
): UploadQueue {
  const [tasks, setTasks] = useState<UploadTask[]>([]);
  const nextIdRef = useRef(0);

  function updateTask(id: number, changes: Partial<UploadTask>): void {
    setTasks((current) => current.map((task) => (task.id === id ? { ...task, ...changes } : task)));
  }

  function removeTask({ id, abortController }: UploadTask): void {
    abortController.abort();
    setTasks((current) => current.filter((task) => task.id !== id));
  }

  const { mutate: startTask } = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    mutationFn: ({ id, file, abortController }: UploadTask) =>
      uploadFile(kind, file, {
        signal: abortController.signal,
        onProgress: (progress) => updateTask(id, { progress }),
      }),
    onSuccess: (upload, task) => {
      onUploaded(upload);
      removeTask(task);
    },
    onError: (error, task) => updateTask(task.id, { error }),
  });

  function addFiles(files: File[]): void {
    for (const file of files) {
      const task = {
        id: nextIdRef.current++,
        file,
        abortController: new AbortController(),
        progress: null,
      };
      setTasks((current) => [...current, task]);
      startTask(task);
    }
  }

  const abortTasks = useEffectEvent(() => {
    for (const { abortController } of tasks) {
      abortController.abort();
    }
  });
  useEffect(() => () => abortTasks(), []);

  return { tasks, addFiles, removeTask };
}
