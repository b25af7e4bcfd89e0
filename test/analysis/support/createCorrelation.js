import {getOverlapTaper} from '../../../src/analysis/autocorrelation';
import {WINDOW_HOPS, convertBpmToLag} from '../../../src/analysis/timeBase';

const PEAK_WIDTH_HOPS = 2.5;

/** Returns an ideal autocorrelation of a pulse at `bpm`, whose peaks cycle through `heights` from lag 0. */
export function createCorrelation(bpm, heights = [1]) {
  const period = convertBpmToLag(bpm);
  return new Float64Array(WINDOW_HOPS).map((_, lag) => {
    const multiple = Math.round(lag / period);
    const distance = (lag - multiple * period) / PEAK_WIDTH_HOPS;
    return (
      heights[multiple % heights.length] *
      Math.exp(-(distance ** 2)) *
      getOverlapTaper(lag)
    );
  });
}

export function createCorrelations(bpm, heights) {
  const correlation = createCorrelation(bpm, heights);
  return {correlation, timingCorrelation: correlation};
}
