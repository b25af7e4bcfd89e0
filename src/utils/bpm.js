export const roundBpm = bpm => Math.round(bpm * 10) / 10;

export const formatBpm = bpm => roundBpm(bpm).toFixed(1);
