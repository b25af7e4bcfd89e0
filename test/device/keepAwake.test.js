import {fakeDisplay} from './fakes';

import {keepAwake} from '../../src/device/keepAwake';

test('keeps the display awake from activate until deactivate', () => {
  keepAwake.activate();
  expect(fakeDisplay.isKeptAwake).toBe(true);

  keepAwake.deactivate();
  expect(fakeDisplay.isKeptAwake).toBe(false);
});
