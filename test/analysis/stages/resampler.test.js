import {computeStandardDeviation} from '../../../src/analysis/math';
import {createResampler} from '../../../src/analysis/resampler';
import {ANALYSIS_RATE} from '../../../src/analysis/timeBase';
import {renderTones} from '../support/sounds';

test.each([16000, 48000, 96000])(
  'a tone at a rate of %d keeps its frequency and level',
  sampleRate => {
    const output = [];
    const {pushChunk} = createResampler(sampleRate, chunk =>
      output.push(...chunk),
    );
    const tone = renderTones([440], {seconds: 1.1, sampleRate, levelDbfs: -20});
    pushChunk(tone.subarray(0, 1001));
    pushChunk(tone.subarray(1001));

    const firstSecond = output.slice(0, ANALYSIS_RATE);
    const cycleCount = firstSecond.filter(
      (sample, index) => sample < 0 && firstSecond[index - 1] >= 0,
    ).length;
    expect(cycleCount).toBe(440);
    expect(computeStandardDeviation(firstSecond)).toBeCloseTo(0.1, 3);
  },
);
