import {renderNoise} from '../../../dev/audio/signals';
import {createDetector} from '../../../src/analysis';

const OPTIONS = {sampleRate: 44100, bpmRange: 'r70_180'};

test.each([undefined, NaN, 0, 7999, 1e9, '44100'])(
  'a sampleRate of %p is refused',
  sampleRate => {
    expect(() => createDetector({...OPTIONS, sampleRate})).toThrow(
      /^sampleRate must be a number from 8000 to 384000/,
    );
  },
);

test.each([undefined, 'r10_20', 'toString'])(
  'a bpmRange of %p is refused',
  bpmRange => {
    expect(() => createDetector({...OPTIONS, bpmRange})).toThrow(
      /^bpmRange must be one of r60_180, r70_180, r80_200/,
    );
  },
);

test.each([[undefined], ['AAAA'], [new Int16Array(4)]])(
  'push refuses %p',
  samples => {
    expect(() => createDetector(OPTIONS).push(samples)).toThrow(
      'samples must be a Float32Array',
    );
  },
);

test('push does not change the array', () => {
  const samples = renderNoise({seconds: 0.05});
  createDetector(OPTIONS).push(samples);
  expect(samples).toEqual(renderNoise({seconds: 0.05}));
});

test('push does not keep the array', () => {
  const {push, state} = createDetector(OPTIONS);
  const reusedChunk = new Float32Array(300);
  push(reusedChunk);
  reusedChunk.fill(0.5);
  push(new Float32Array(300));
  expect(state.inputRms).toBe(0);
});
