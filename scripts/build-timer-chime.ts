import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { WaveFile } from 'wavefile';

const OUTPUT_PATH = join(__dirname, '../assets/sounds/timer-chime.wav');
const SAMPLE_RATE_HZ = 22_050;
const DURATION_SECONDS = 2.8;
const ATTACK_SECONDS = 0.004;
const FADE_OUT_SECONDS = 0.4;
const PEAK_AMPLITUDE = 0.9 * 2 ** 15;

/** G5, C6 and E6: a rising major triad in the range where a phone speaker is loudest. */
const NOTE_FREQUENCIES_HZ = [783.99, 1046.5, 1318.51];
const NOTE_INTERVAL_SECONDS = 0.16;
const PHRASE_START_SECONDS = [0, 1.05];

/** The vibration modes of a tuned metal bar. Higher modes decay faster. */
const PARTIALS = [
  { frequencyRatio: 1, gain: 1, decaySeconds: 0.38 },
  { frequencyRatio: 2, gain: 0.2, decaySeconds: 0.2 },
  { frequencyRatio: 4, gain: 0.12, decaySeconds: 0.07 },
];

const NOTES = PHRASE_START_SECONDS.flatMap((phraseStartSeconds) =>
  NOTE_FREQUENCIES_HZ.map((frequencyHz, noteIndex) => ({
    frequencyHz,
    startSeconds: phraseStartSeconds + noteIndex * NOTE_INTERVAL_SECONDS,
  })),
);

function sampleNote(frequencyHz: number, elapsedSeconds: number): number {
  if (elapsedSeconds < 0) {
    return 0;
  }
  let amplitude = 0;
  for (const { frequencyRatio, gain, decaySeconds } of PARTIALS) {
    const phase = 2 * Math.PI * frequencyHz * frequencyRatio * elapsedSeconds;
    amplitude += gain * Math.exp(-elapsedSeconds / decaySeconds) * Math.sin(phase);
  }
  // An instant attack is audible as a click.
  return amplitude * Math.min(1, elapsedSeconds / ATTACK_SECONDS);
}

function sampleChime(seconds: number): number {
  let amplitude = 0;
  for (const { frequencyHz, startSeconds } of NOTES) {
    amplitude += sampleNote(frequencyHz, seconds - startSeconds);
  }
  return amplitude * Math.min(1, (DURATION_SECONDS - seconds) / FADE_OUT_SECONDS);
}

const sampleCount = Math.round(DURATION_SECONDS * SAMPLE_RATE_HZ);
const samples = Array.from({ length: sampleCount }, (_, index) =>
  sampleChime(index / SAMPLE_RATE_HZ),
);
const maxAmplitude = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
const pcmSamples = samples.map((sample) => Math.round((sample / maxAmplitude) * PEAK_AMPLITUDE));

const waveFile = new WaveFile();
waveFile.fromScratch(1, SAMPLE_RATE_HZ, '16', pcmSamples);
writeFileSync(OUTPUT_PATH, waveFile.toBuffer());
