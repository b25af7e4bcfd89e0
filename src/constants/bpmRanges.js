export const BPM_RANGES = {
  r60_180: {minBpm: 60, maxBpm: 180},
  r70_180: {minBpm: 70, maxBpm: 180},
  r80_200: {minBpm: 80, maxBpm: 200},
};

export const DEFAULT_BPM_RANGE = 'r70_180';
