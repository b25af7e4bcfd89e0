import fc from 'fast-check';
import {
  concatenateSignals,
  renderClickTrack,
  renderGroove,
  renderNoise,
  renderSilence,
} from '../../../dev/audio/signals';
import {createDetector} from '../../../src/analysis';
import {BPM_RANGES} from '../../../src/constants/bpmRanges';
import {STATUS} from '../../../src/constants/status';

const NULLABLE_FIELDS = ['displayedBpm', 'candidateBpm', 'beatPeriodMs'];
const UNIT_INTERVAL_FIELDS = ['confidence', 'beatPhase', 'onsetStrength'];

const renderRepeated = options =>
  renderSilence(options).map(
    (_, index) =>
      options.values[
        Math.floor(index / options.runLength) % options.values.length
      ],
  );

const segmentArbitrary = fc.record({
  render: fc.constantFrom(
    renderClickTrack,
    renderGroove,
    renderNoise,
    renderSilence,
    renderRepeated,
  ),
  seconds: fc.integer({min: 2, max: 8}),
  bpm: fc.integer({min: 30, max: 300}),
  gain: fc.constantFrom(1, 1, 0.01, 1e-30, 1e30),
  // fc.float() includes NaN, the infinities and denormals.
  values: fc.array(fc.float(), {minLength: 1, maxLength: 8}),
  runLength: fc.integer({min: 1, max: 20000}),
});

const inputArbitrary = fc.record({
  sampleRate: fc.oneof(fc.constant(44100), fc.integer({min: 8000, max: 96000})),
  bpmRange: fc.constantFrom(...Object.keys(BPM_RANGES)),
  segments: fc.array(segmentArbitrary, {minLength: 2, maxLength: 3}),
  chunkSizes: fc.tuple(
    fc.nat(3),
    fc.nat(2000),
    fc.integer({min: 2000, max: 50000}),
  ),
});

const isBetween = (value, min, max) => value >= min && value <= max;

function findInvalidFields(
  {status, isClipping, spectrum, waveform, ...numbers},
  {minBpm, maxBpm},
) {
  const isInRange = bpm => bpm === null || isBetween(bpm, minBpm, maxBpm);
  const checks = [
    ...Object.entries(numbers).map(([field, value]) => [
      field,
      value === null ? NULLABLE_FIELDS.includes(field) : Number.isFinite(value),
    ]),
    ...UNIT_INTERVAL_FIELDS.map(field => [
      field,
      isBetween(numbers[field], 0, 1),
    ]),
    ['displayedBpm', isInRange(numbers.displayedBpm)],
    ['candidateBpm', isInRange(numbers.candidateBpm)],
    ['gain', isBetween(numbers.gain, 0.5, 16)],
    ['isClipping', typeof isClipping === 'boolean'],
    ['spectrum', spectrum.every(level => isBetween(level, 0, 1))],
    ['waveform', waveform.every(sample => isBetween(sample, -0.9, 0.9))],
    [
      'status',
      (status === STATUS.LOCKED) === isBetween(numbers.confidence, 0.5, 1),
    ],
  ];
  return checks.filter(([, isValid]) => !isValid).map(([field]) => field);
}

test('any samples, chunk lengths and rate keep every field finite and in range', () => {
  fc.assert(
    fc.property(
      inputArbitrary,
      ({sampleRate, bpmRange, segments, chunkSizes}) => {
        const samples = concatenateSignals(
          ...segments.map(({render, gain, ...options}) =>
            render({...options, sampleRate}).map(sample => gain * sample),
          ),
        );
        const {push, state} = createDetector({sampleRate, bpmRange});
        for (
          let start = 0, chunkIndex = 0;
          start < samples.length;
          chunkIndex++
        ) {
          const end = start + chunkSizes[chunkIndex % chunkSizes.length];
          push(samples.subarray(start, end));
          expect(findInvalidFields(state, BPM_RANGES[bpmRange])).toEqual([]);
          start = end;
        }
      },
    ),
    {seed: 20, numRuns: 25},
  );
});
