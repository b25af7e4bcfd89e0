/** Holds the latest `capacity` values, and zeros before the first. */
export function createRingBuffer(capacity) {
  // Each value is stored twice, so the latest ones are always contiguous.
  const values = new Float64Array(2 * capacity);
  let oldestIndex = 0;

  function pushValue(value) {
    values[oldestIndex] = value;
    values[oldestIndex + capacity] = value;
    oldestIndex = (oldestIndex + 1) % capacity;
  }

  /** Returns a view of the values, oldest first, that is valid until the next push. */
  const readValues = () => values.subarray(oldestIndex, oldestIndex + capacity);

  return {pushValue, readValues};
}
