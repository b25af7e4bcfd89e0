import {decodePcm16} from '../../src/device/decodePcm16';

const encodeBytes = bytes => Buffer.from(bytes).toString('base64');

test('decodes every 16-bit value exactly', () => {
  const integers = Int16Array.from(
    {length: 65536},
    (_, index) => index - 32768,
  );

  expect(decodePcm16(encodeBytes(integers.buffer))).toEqual(
    Float32Array.from(integers, integer => integer / 32768),
  );
});

test.each([
  ['an empty chunk', [], []],
  ['one padding character', [0x00, 0x40], [0.5]],
  ['two padding characters', [0x00, 0x40, 0x00, 0x80], [0.5, -1]],
  ['an incomplete last sample', [0x00, 0xc0, 0x7f], [-0.5]],
])('handles %s', (_, bytes, expectedSamples) => {
  expect([...decodePcm16(encodeBytes(bytes))]).toEqual(expectedSamples);
});
