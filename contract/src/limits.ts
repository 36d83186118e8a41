const MEBIBYTE = 1024 * 1024;

/** Size limits shared by forms and routes. Text lengths count UTF-16 code units. */
export const LIMITS = {
  accessCodeLength: { min: 4, max: 40 },
  displayNameLength: { min: 3, max: 30 },
  passwordLength: { min: 8, max: 200 },
  threadTitleLength: { min: 5, max: 120 },
  courseWeeks: { min: 6, max: 8 },
  titleLength: 120,
  labelLength: 200,
  descriptionLength: 4_000,
  markdownLength: 100_000,
  urlLength: 2_000,
  noteLength: 10_000,
  postLength: 4_000,
  listLength: 50,
  groupBreakCount: 8,
  timerMinutes: 120,
  practiceMinutes: 12 * 60,
  syncBatchItems: 500,
  requestBodyBytes: 4 * MEBIBYTE,
  audioUploadBytes: 500 * MEBIBYTE,
  imageUploadBytes: 25 * MEBIBYTE,
  handoutUploadBytes: 25 * MEBIBYTE,
} as const;
