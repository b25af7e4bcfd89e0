import {
  PHASE_COUNT,
  alignProfile,
  computeBeatProfile,
  getPhaseValue,
} from './beatProfile';
import {
  computeDotProduct,
  findMaxIndex,
  getParabolicOffset,
  wrapAroundZero,
} from './math';
import {HOP_MS} from './timeBase';
import {isSameTempo} from './updateRule';

// The score that a phase gains by continuing the current grid, which keeps
// syncopated music from flipping between the beat and the off-beat.
const CONTINUITY_BONUS = 5;
const CONTINUITY_WIDTH_BEATS = 0.2;

/** Keeps a grid of predicted beats, and aligns it with the onsets once per beat. */
export function createBeatTracker(readEnvelope, beatTemplate) {
  let gridBpm = null;
  let periodMs = null;
  let anchorMs = 0;
  let nextAlignmentMs = Infinity;

  const countBeats = timeMs =>
    periodMs === null ? 0 : Math.max(0, timeMs - anchorMs) / periodMs;
  const getPhase = timeMs => countBeats(timeMs) % 1;
  const getLastBeatTime = timeMs =>
    anchorMs + (periodMs ?? 0) * Math.floor(countBeats(timeMs));

  function alignGrid(timeMs, continuityBonus) {
    const profile = computeBeatProfile(readEnvelope(), periodMs / HOP_MS);
    const scores = profile.map((_, phase) => {
      const shiftBeats = wrapAroundZero(
        phase / PHASE_COUNT - getPhase(timeMs),
        1,
      );
      return (
        computeDotProduct(beatTemplate, alignProfile(profile, phase)) +
        continuityBonus *
          Math.exp(-((shiftBeats / CONTINUITY_WIDTH_BEATS) ** 2))
      );
    });
    const bestPhase = findMaxIndex(scores);
    const offset = getParabolicOffset(
      getPhaseValue(scores, bestPhase - 1),
      scores[bestPhase],
      getPhaseValue(scores, bestPhase + 1),
    );
    anchorMs =
      timeMs - (periodMs * Math.max(0, bestPhase + offset)) / PHASE_COUNT;
    // Midway between two beats, a shift of the grid neither skips nor repeats one.
    nextAlignmentMs = anchorMs + 1.5 * periodMs;
  }

  function setTempo(bpm, timeMs) {
    const isNewTempo = !isSameTempo(bpm, gridBpm);
    anchorMs = getLastBeatTime(timeMs);
    gridBpm = bpm;
    periodMs = 60000 / bpm;
    if (isNewTempo) {
      alignGrid(timeMs, 0);
    }
  }

  function advanceClock(timeMs) {
    if (timeMs >= nextAlignmentMs) {
      alignGrid(timeMs, CONTINUITY_BONUS);
    }
  }

  return {
    setTempo,
    advanceClock,
    getLastBeatTime,
    getPhase,
    getPeriodMs: () => periodMs,
  };
}
