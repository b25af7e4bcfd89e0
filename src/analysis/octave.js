import {getOverlapTaper} from './autocorrelation';
import {clamp, computeMean, findMaxIndex, interpolateAt} from './math';
import {PREFERRED_MIN_BPM} from './tempoScores';
import {convertBpmToLag} from './timeBase';
import {isSameTempo} from './updateRule';

const PREFERRED_RANGE = {
  minBpm: PREFERRED_MIN_BPM,
  maxBpm: 2 * PREFERRED_MIN_BPM,
};
// Outside 80–160, a pulse must be this many times as strong to be shown.
const PREFERENCE_FACTOR = 10;
// The advantage of the octave on display.
const HYSTERESIS_FACTOR = 3;
// A tempo that hovers at 80 or 160 stays preferred this far past it.
const EDGE_TOLERANCE = 1.01;
// Pulses weaker than this are indistinguishable, so the preference decides.
const STRENGTH_FLOOR = 0.055;
// Measurement error must not push a tempo at a range's end into another octave.
const RANGE_TOLERANCE = 1.004;

const ODD_MULTIPLES = [1, 3];

function averageOddMultiples(correlation, lag) {
  const values = ODD_MULTIPLES.map(
    multiple =>
      interpolateAt(correlation, multiple * lag) /
      getOverlapTaper(multiple * lag),
  );
  return Math.max(0, computeMean(values));
}

/** Returns how much better the sound repeats after whole beats than after half beats. */
function measurePulseStrength({correlation, timingCorrelation}, bpm) {
  const lag = convertBpmToLag(bpm);
  // The first shows quiet subdivisions, and the second shows accents.
  const strengths = [correlation, timingCorrelation].map(
    values =>
      averageOddMultiples(values, lag) - averageOddMultiples(values, lag / 2),
  );
  return Math.max(...strengths);
}

const isWithin = (bpm, {minBpm, maxBpm}, tolerance = 1) =>
  bpm >= minBpm / tolerance && bpm <= maxBpm * tolerance;

/** Chooses among `bpm`, its half and its double. `displayedBpm` may be null. */
export function chooseOctave({bpm, measurement, displayedBpm, range}) {
  const octaves = [bpm / 2, bpm, 2 * bpm].filter(octave =>
    isWithin(octave, range, RANGE_TOLERANCE),
  );
  const displayedOctave = octaves.find(octave =>
    isSameTempo(octave, displayedBpm),
  );
  const preferredOctave = isWithin(
    displayedOctave,
    PREFERRED_RANGE,
    EDGE_TOLERANCE,
  )
    ? displayedOctave
    : octaves.find(octave => isWithin(octave, PREFERRED_RANGE));
  const scores = octaves.map(
    octave =>
      Math.max(STRENGTH_FLOOR, measurePulseStrength(measurement, octave)) *
      (octave === preferredOctave ? PREFERENCE_FACTOR : 1) *
      (octave === displayedOctave ? HYSTERESIS_FACTOR : 1),
  );
  return clamp(octaves[findMaxIndex(scores)], range.minBpm, range.maxBpm);
}
