import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useIsMounted } from 'react-admin';

import { decodeTake } from './audio/decodeTake';
import { type Capture, closeMicrophone, openMicrophone, startCapture } from './audio/microphone';

export interface TakeRecorder {
  /** Records until `capture.stop()`, and then passes the PCM to `saveTake`. */
  recordTake: (saveTake: (take: Blob) => Promise<void>) => void;
  /** Set while the microphone is being recorded. */
  capture: Capture | undefined;
  /** True from the request for the microphone until the take has been saved. */
  isBusy: boolean;
  error: Error | null;
}

/** The microphone stays open until unmount, because reopening it would clip each first word. */
export function useTakeRecorder(): TakeRecorder {
  const streamRef = useRef<MediaStream>(undefined);
  const isMountedRef = useIsMounted();
  const [capture, setCapture] = useState<Capture>();

  useEffect(
    () => () => {
      if (streamRef.current) {
        closeMicrophone(streamRef.current);
      }
    },
    [],
  );

  async function recordTake(saveTake: (take: Blob) => Promise<void>): Promise<void> {
    if (!streamRef.current?.active) {
      streamRef.current = await openMicrophone();
    }
    // The page can be left while the browser is asking for permission.
    if (!isMountedRef.current) {
      closeMicrophone(streamRef.current);
      return;
    }
    const startedCapture = startCapture(streamRef.current);
    setCapture(startedCapture);
    const recording = await startedCapture.recording;
    setCapture(undefined);
    await saveTake(await decodeTake(recording));
  }

  const { mutate, isPending, error } = useMutation({ mutationFn: recordTake });
  return { recordTake: mutate, capture, isBusy: isPending, error };
}
