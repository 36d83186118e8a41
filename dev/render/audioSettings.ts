/** Hashed with each script, so changing a value renders every recording again. */
export const AUDIO_SETTINGS = {
  voice: 'bdl',
  speechRatePercent: 75,
  /** The native rate of RHVoice at maximum quality. */
  sampleRate: 24_000,
  /** RHVoice leaves about 0.2 s between sentences, which is too fast for guidance. */
  sentenceGapSec: 0.7,
  bellGain: 0.5,
  targetLoudnessLufs: -19,
  /** Linear amplitude. The headroom absorbs the AAC encoder's overshoot. */
  peakLimit: 0.7,
  bitrate: '32k',
} as const;
