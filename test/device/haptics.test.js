import {fakeVibrator} from './fakes';

import {haptics} from '../../src/device/haptics';

test.each([
  ['on', false],
  ['silent', true],
])('tick plays one light impact with the ringer %s', (_, isRingerSilent) => {
  fakeVibrator.isRingerSilent = isRingerSilent;

  haptics.tick();

  expect(fakeVibrator.playedEffects).toEqual(['impactLight']);
});
