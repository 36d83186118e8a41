export const BELL_DURATION_SEC = 8;

const PEAK_AMPLITUDE = 0.5;
const ATTACK_SEC = 0.008;
const RELEASE_SEC = 2;

/** Each partial is two sines `detuneHz` apart, which beat. The weights sum to 1. */
const PARTIALS = [
  { frequencyHz: 294, detuneHz: 0.9, weight: 0.52, decaySec: 2.8 },
  { frequencyHz: 814, detuneHz: 1.7, weight: 0.28, decaySec: 1.9 },
  { frequencyHz: 1523, detuneHz: 2.6, weight: 0.14, decaySec: 1 },
  { frequencyHz: 2399, detuneHz: 3.8, weight: 0.06, decaySec: 0.5 },
];

/** Returns one strike of a singing bowl as mono PCM within ±0.5, starting and ending at zero. */
export function synthesizeBell(sampleRate: number): Float32Array<ArrayBuffer> {
  const sampleCount = Math.round(BELL_DURATION_SEC * sampleRate);
  return Float32Array.from({ length: sampleCount }, (_, index) => {
    const timeSec = index / sampleRate;
    return PEAK_AMPLITUDE * getEnvelope(timeSec) * sumPartials(timeSec);
  });
}

function getEnvelope(timeSec: number): number {
  return Math.min(1, timeSec / ATTACK_SEC, (BELL_DURATION_SEC - timeSec) / RELEASE_SEC);
}

function sumPartials(timeSec: number): number {
  let sum = 0;
  for (const { frequencyHz, detuneHz, weight, decaySec } of PARTIALS) {
    const primary = Math.sin(2 * Math.PI * frequencyHz * timeSec);
    const detuned = Math.sin(2 * Math.PI * (frequencyHz + detuneHz) * timeSec);
    // Unequal amplitudes keep the pair from cancelling completely at each beat.
    sum += weight * Math.exp(-timeSec / decaySec) * (0.7 * primary + 0.3 * detuned);
  }
  return sum;
}
