import {EPSILON, clamp, interpolateAt} from './math';

const CHANCE_CORRELATION = 0.27;

function computeAutocorrelation(envelope) {
  const {length} = envelope;
  const mean = envelope.reduce((sum, value) => sum + value, 0) / length;
  const centered = envelope.map(
    (value, index) =>
      0.5 * value +
      0.25 * ((envelope[index - 1] ?? mean) + (envelope[index + 1] ?? mean)) -
      mean,
  );
  const correlation = centered.map((_, lag) => {
    let sum = 0;
    for (let index = lag; index < length; index++) {
      sum += centered[index] * centered[index - lag];
    }
    return sum / (length - lag);
  });
  const variance = correlation[0] + 0.002;
  return correlation.map(value => value / variance);
}

function refineLag(correlation, initialLag) {
  let lag = initialLag;
  let numerator = 0;
  let denominator = 0;
  for (
    let multiple = 1;
    multiple * lag < 0.75 * correlation.length;
    multiple++
  ) {
    let index = Math.round(multiple * lag);
    if (correlation[index + 1] > correlation[index]) {
      index++;
    } else if (correlation[index - 1] > correlation[index]) {
      index--;
    }
    const [left, peak, right] = correlation.subarray(index - 1, index + 2);
    if (peak > 0 && peak > left && peak >= right) {
      const position =
        index + (0.5 * (left - right)) / (left - 2 * peak + right);
      numerator += peak * multiple * position;
      denominator += peak * multiple * multiple;
      lag = numerator / denominator;
    }
  }
  return lag;
}

function findBeatAge(envelope, lag) {
  let bestAge = 0;
  let bestSum = -Infinity;
  for (let age = 0; age < lag; age++) {
    let sum = 0;
    for (let index = envelope.length - 1 - age; index >= 0; index -= lag) {
      sum += envelope[Math.round(index)];
    }
    if (sum > bestSum) {
      bestSum = sum;
      bestAge = age;
    }
  }
  return bestAge;
}

/** Estimates tempo, confidence and beat position from one window of the onset envelope. */
export function estimateTempo(envelope, hopSeconds, {minBpm, maxBpm}) {
  const correlation = computeAutocorrelation(envelope);
  const getLag = bpm => 60 / bpm / hopSeconds;
  let bestBpm = minBpm;
  let bestScore = -Infinity;
  for (let bpm = minBpm; bpm <= maxBpm; bpm += 0.5) {
    const score = [0.5, 1, 2, 3, 4].reduce(
      (sum, multiple) =>
        sum + interpolateAt(correlation, multiple * getLag(bpm)),
      0,
    );
    if (score > bestScore) {
      bestScore = score;
      bestBpm = bpm;
    }
  }
  const lag = refineLag(correlation, getLag(bestBpm));
  const peak = interpolateAt(correlation, lag);
  const hasSubdivision = interpolateAt(correlation, lag / 2) > 0.15 * peak;
  let bpm = 60 / lag / hopSeconds;
  const isSinglePulse =
    interpolateAt(correlation, lag / 2) > 0.9 &&
    interpolateAt(correlation, lag / 4) < 0;
  if (
    (isSinglePulse || (hasSubdivision && bpm < 80)) &&
    2 * bpm <= maxBpm + 0.5
  ) {
    bpm *= 2;
  } else if (hasSubdivision && bpm > 160) {
    bpm /= 2;
  }
  const height = Math.max(0, peak);
  return {
    bpm: clamp(bpm, minBpm, maxBpm),
    confidence: height / (height + CHANCE_CORRELATION + EPSILON),
    beatAgeMs: 1000 * hopSeconds * (findBeatAge(envelope, getLag(bpm)) + 1.5),
  };
}
