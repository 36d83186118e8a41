import { UserFacingError } from '../../../api/ApiError';

/** Echo cancellation and automatic gain are made for calls, and distort a slow, quiet voice. */
const AUDIO_CONSTRAINTS = {
  echoCancellation: false,
  autoGainControl: false,
  noiseSuppression: true,
};
const BITS_PER_SECOND = 128_000;

const INSECURE_MESSAGE =
  'Browsers allow recording only when the console’s address starts with https://. Please ask whoever runs the server.';
const UNAVAILABLE_MESSAGE =
  'We could not use the microphone. Please close other programs that use it, and try again.';
const MESSAGES_BY_ERROR_NAME: Record<string, string> = {
  NotAllowedError:
    'The microphone is blocked. Please allow it with the icon beside this page’s address, and try again.',
  NotFoundError: 'We could not find a microphone. Please connect one, and try again.',
};

export interface Capture {
  stream: MediaStream;
  stop: () => void;
  /** Resolves after `stop`, or when the microphone is disconnected. */
  recording: Promise<Blob>;
}

export async function openMicrophone(): Promise<MediaStream> {
  if (!window.isSecureContext) {
    throw new UserFacingError(INSECURE_MESSAGE);
  }
  try {
    return await navigator.mediaDevices.getUserMedia({ audio: AUDIO_CONSTRAINTS });
  } catch (cause) {
    const errorName = cause instanceof DOMException ? cause.name : '';
    throw new UserFacingError(MESSAGES_BY_ERROR_NAME[errorName] ?? UNAVAILABLE_MESSAGE, { cause });
  }
}

export function closeMicrophone(stream: MediaStream): void {
  for (const track of stream.getTracks()) {
    track.stop();
  }
}

export function startCapture(stream: MediaStream): Capture {
  const recorder = new MediaRecorder(stream, { audioBitsPerSecond: BITS_PER_SECOND });
  const recording = new Promise<Blob>((resolve) => {
    recorder.addEventListener('dataavailable', ({ data }) => resolve(data));
  });
  recorder.start();
  return { stream, recording, stop: () => recorder.stop() };
}
