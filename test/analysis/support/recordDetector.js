import {SAMPLE_RATE} from '../../../dev/audio/signals';
import {createDetector} from '../../../src/analysis/detector';
import {DEFAULT_BPM_RANGE} from '../../../src/constants/bpmRanges';

/**
 * Pushes `samples` through a new detector. Returns a snapshot of the state
 * after each chunk, and the time of each beat. `onBeat` may add to `samples`.
 */
export function recordDetector(
  samples,
  {
    sampleRate = SAMPLE_RATE,
    bpmRange = DEFAULT_BPM_RANGE,
    chunkSize = 512,
    onBeat,
  } = {},
) {
  const {push, state} = createDetector({sampleRate, bpmRange});
  const snapshots = [];
  const beatSeconds = [];
  for (let start = 0; start < samples.length; start += chunkSize) {
    const previousPhase = state.beatPhase;
    push(samples.subarray(start, start + chunkSize));
    const {status, displayedBpm, estimateCount, audioTimeMs} = state;
    const snapshot = {
      seconds: audioTimeMs / 1000,
      status,
      displayedBpm,
      estimateCount,
    };
    snapshots.push(snapshot);
    if (displayedBpm !== null && previousPhase - state.beatPhase > 0.5) {
      beatSeconds.push(snapshot.seconds);
      onBeat?.(snapshot);
    }
  }
  return {
    state,
    snapshots,
    beatSeconds,
    getSnapshotAt: seconds =>
      snapshots.findLast(snapshot => snapshot.seconds <= seconds),
    getSnapshotsFrom: seconds =>
      snapshots.filter(snapshot => snapshot.seconds >= seconds),
  };
}
