// Seeded test signals, shared by the dev page, the tests and the benchmarks.

export const SAMPLE_RATE = 44100;
export const FIRST_BEAT_SECONDS = 0.1;

const HIT_SECONDS = 0.35;
const HIT_AMPLITUDE = 0.4;

/** Returns a generator of uniform values in [-1, 1) (Lehmer, multiplier 48271). */
export function createRandom(seed) {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 7919 + 104729) % modulus;
  return () => {
    state = (state * 48271) % modulus;
    return (2 * state) / modulus - 1;
  };
}

const getSine = (hz, seconds) => Math.sin(2 * Math.PI * hz * seconds);
const getDecay = (timeConstantMs, seconds) =>
  Math.exp((-1000 * seconds) / timeConstantMs);

// Each instrument maps the time since its hit to a sample.
const INSTRUMENTS = {
  click: seconds => getSine(1200, seconds) * getDecay(7, seconds),
  kick: (seconds, random) =>
    getSine(50 + 80 * getDecay(35, seconds), seconds) * getDecay(70, seconds) +
    0.3 * random() * getDecay(4, seconds),
  snare: (seconds, random) =>
    (0.45 * getSine(205, seconds) + 0.65 * random()) * getDecay(50, seconds),
  hat: (seconds, random) =>
    0.35 * random() * getSine(8400, seconds) * getDecay(18, seconds),
  bass: seconds =>
    0.3 *
    (getSine(110, seconds) +
      0.6 * getSine(220, seconds) +
      0.4 * getSine(440, seconds)) *
    (getDecay(90, seconds) - getDecay(6, seconds)),
};

export const CLICK_PARTS = [{instrument: 'click', intervalBeats: 1}];

export const GROOVE_PARTS = [
  {instrument: 'kick', intervalBeats: 2},
  {instrument: 'snare', intervalBeats: 2, offsetBeats: 1},
  {instrument: 'hat', intervalBeats: 0.5},
  {instrument: 'bass', intervalBeats: 0.5, gain: 0.6},
];

/** Renders `hits`, each `{instrument, startSeconds, gain}`, into one buffer. */
export function renderHits(hits, {seconds, sampleRate = SAMPLE_RATE}) {
  const samples = new Float32Array(Math.round(seconds * sampleRate));
  const random = createRandom(1);
  for (const {instrument, startSeconds, gain = 1} of hits) {
    const startIndex = Math.round(startSeconds * sampleRate);
    const length = Math.min(
      HIT_SECONDS * sampleRate,
      samples.length - startIndex,
    );
    for (let index = 0; index < length; index++) {
      samples[startIndex + index] +=
        HIT_AMPLITUDE *
        gain *
        INSTRUMENTS[instrument](index / sampleRate, random);
    }
  }
  return samples;
}

/** Renders repeating `parts`, each `{instrument, intervalBeats, offsetBeats, gain}`. */
export function renderPattern(parts, {bpm, seconds, sampleRate, jitterMs = 0}) {
  const random = createRandom(2);
  const beatSeconds = 60 / bpm;
  const hits = parts.flatMap(
    ({instrument, intervalBeats, offsetBeats = 0, gain}) => {
      const hitCount = Math.ceil(seconds / (beatSeconds * intervalBeats));
      return Array.from({length: hitCount}, (_, index) => ({
        instrument,
        gain,
        startSeconds:
          FIRST_BEAT_SECONDS +
          (index * intervalBeats + offsetBeats) * beatSeconds +
          (random() * jitterMs) / 1000,
      }));
    },
  );
  return renderHits(hits, {seconds, sampleRate});
}

export const renderClickTrack = options => renderPattern(CLICK_PARTS, options);
export const renderGroove = options => renderPattern(GROOVE_PARTS, options);

export const renderSilence = ({seconds, sampleRate = SAMPLE_RATE}) =>
  new Float32Array(Math.round(seconds * sampleRate));

export function renderNoise({seconds, sampleRate, levelDbfs = -30, seed = 3}) {
  const samples = renderSilence({seconds, sampleRate}).map(createRandom(seed));
  return scaleToLevel(samples, levelDbfs);
}

/** Returns a copy of `samples` whose RMS level is `levelDbfs`. */
export function scaleToLevel(samples, levelDbfs) {
  const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
  const gain = 10 ** (levelDbfs / 20) / Math.sqrt(energy / samples.length);
  return samples.map(sample => sample * gain);
}

export function concatenateSignals(...signals) {
  const totalLength = signals.reduce((sum, signal) => sum + signal.length, 0);
  const samples = new Float32Array(totalLength);
  let offset = 0;
  for (const signal of signals) {
    samples.set(signal, offset);
    offset += signal.length;
  }
  return samples;
}
