import {createRingBuffer} from '../../../src/analysis/ringBuffer';

test.each([
  [[1], [0, 0, 1]],
  [
    [1, 2, 3],
    [1, 2, 3],
  ],
  [
    [1, 2, 3, 4, 5],
    [3, 4, 5],
  ],
])('pushing %j into a capacity of 3 reads %j', (values, expected) => {
  const buffer = createRingBuffer(3);
  values.forEach(buffer.pushValue);
  expect([...buffer.readValues()]).toEqual(expected);
});
