import {convertDbToPower} from '../../../src/analysis/math';
import {createSilenceGate} from '../../../src/analysis/silenceGate';
import {HOP_SECONDS} from '../../../src/analysis/timeBase';

/** Plays `segments`, each `[levelDbfs, seconds]`, and returns whether the end is silent. */
function isSilentAfter(segments, gain = 1) {
  const {detectSilence} = createSilenceGate();
  let isSilent;
  for (const [levelDbfs, seconds] of segments) {
    for (let time = 0; time < seconds; time += HOP_SECONDS) {
      isSilent = detectSilence(convertDbToPower(levelDbfs), gain);
    }
  }
  return isSilent;
}

test.each([
  [2.9, false],
  [3.1, true],
])('%d s under -55 dBFS is silence: %s', (seconds, expected) => {
  expect(isSilentAfter([[-57, seconds]])).toBe(expected);
});

test('the threshold applies after the gain', () => {
  expect(isSilentAfter([[-60, 5]], 4)).toBe(false);
});

test('a room far below the music is silence even at full gain', () => {
  expect(
    isSilentAfter(
      [
        [-42, 10],
        [-72, 3.2],
      ],
      16,
    ),
  ).toBe(true);
});

test('one short hit restarts the 3 s', () => {
  expect(
    isSilentAfter([
      [-80, 2],
      [-48, 0.05],
      [-80, 2],
    ]),
  ).toBe(false);
});

test.each([
  [6, true],
  [12, false],
])(
  'after a rise of %d dB over the room, silence holds: %s',
  (riseDb, expected) => {
    expect(
      isSilentAfter([
        [-72, 5],
        [-72 + riseDb, 0.2],
      ]),
    ).toBe(expected);
  },
);

test('a slow fade-in ends silence', () => {
  const fadeIn = Array.from({length: 25}, (_, step) => [-72 + step, 1]);
  expect(isSilentAfter([[-72, 5], ...fadeIn])).toBe(false);
});
