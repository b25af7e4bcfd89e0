import {renderNoise, renderSilence} from '../../../dev/audio/signals';
import {createFramer} from '../../../src/analysis/framer';
import {HOP_SIZE} from '../../../src/analysis/timeBase';

function collectFrames(...chunks) {
  const frames = [];
  const {pushChunk} = createFramer((frame, hopPower, hopPeak, hasClipped) =>
    frames.push({samples: [...frame], hopPower, hopPeak, hasClipped}),
  );
  chunks.forEach(pushChunk);
  return frames;
}

const noise = renderNoise({seconds: 0.05});

test('consecutive frames overlap by one hop', () => {
  const [first, second] = collectFrames(noise);
  expect(second.samples.slice(0, HOP_SIZE)).toEqual(
    first.samples.slice(HOP_SIZE),
  );
});

test('frames do not depend on the chunk boundaries', () => {
  const chunks = [
    noise.subarray(0, 1),
    noise.subarray(1, 700),
    noise.subarray(700),
  ];
  expect(collectFrames(...chunks)).toEqual(collectFrames(noise));
});

test('a DC offset is removed', () => {
  const frames = collectFrames(renderSilence({seconds: 0.3}).fill(0.2));
  expect(frames.at(-1).hopPeak).toBeLessThan(1e-6);
});

test('samples that are not finite become silence', () => {
  const chunk = new Float32Array(HOP_SIZE);
  chunk.set([NaN, Infinity, -Infinity]);
  expect(collectFrames(chunk)).toMatchObject([
    {hopPower: 0, hasClipped: false},
  ]);
});

test('only the hop with a full-scale sample counts as clipped', () => {
  const chunk = new Float32Array(3 * HOP_SIZE);
  chunk[HOP_SIZE] = -1;
  expect(collectFrames(chunk).map(frame => frame.hasClipped)).toEqual([
    false,
    true,
    false,
  ]);
});
