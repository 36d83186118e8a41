import { z } from 'zod';

import { mediaKeySchema } from '../../fields';
import { LIMITS } from '../../limits';
import { defineRoute } from '../../route';
import { ADMIN_API_PATH } from './list';

const uploadSchema = z.object({
  key: mediaKeySchema,
  /** From the file's tags, or else from its name. */
  title: z.string(),
  /** Null unless the file is audio. */
  durationSec: z.int().nullable(),
});
export type Upload = z.infer<typeof uploadSchema>;

/** Each route takes one file as `multipart/form-data`. */
export const uploadRoutes = {
  audio: defineRoute({
    method: 'POST',
    path: `${ADMIN_API_PATH}/uploads/audio`,
    summary: 'Upload an MP3, M4A or WAV file as multipart/form-data. WAV is compressed',
    access: 'staff',
    response: uploadSchema,
  }),
  image: defineRoute({
    method: 'POST',
    path: `${ADMIN_API_PATH}/uploads/image`,
    summary: 'Upload a photo as multipart/form-data. It is rotated, resized and stripped',
    access: 'staff',
    response: uploadSchema,
  }),
  handout: defineRoute({
    method: 'POST',
    path: `${ADMIN_API_PATH}/uploads/handout`,
    summary: 'Upload a PDF handout as multipart/form-data',
    access: 'staff',
    response: uploadSchema,
  }),
};
export type UploadKind = keyof typeof uploadRoutes;

/** The console checks these before it sends a file, and the server while it receives one. */
export const UPLOAD_LIMITS: Record<UploadKind, { maxBytes: number; tooLargeMessage: string }> = {
  audio: {
    maxBytes: LIMITS.audioUploadBytes,
    tooLargeMessage:
      'This recording is over 500 MB. Please save it as an MP3, which is much smaller.',
  },
  image: {
    maxBytes: LIMITS.imageUploadBytes,
    tooLargeMessage: 'This photo is over 25 MB. Please save a smaller copy as a JPEG.',
  },
  handout: {
    maxBytes: LIMITS.handoutUploadBytes,
    tooLargeMessage: 'This handout is over 25 MB. Please save it again with smaller pictures.',
  },
};
