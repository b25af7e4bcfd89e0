import {fakeBattery} from './fakes';

import {lowPower} from '../../src/device/lowPower';

const flushPromises = () => new Promise(setImmediate);

test('reports the current mode, then each change', async () => {
  const listener = jest.fn();
  fakeBattery.setLowPowerMode(true);

  const unsubscribe = lowPower.subscribe(listener);
  await flushPromises();
  fakeBattery.setLowPowerMode(false);
  fakeBattery.setLowPowerMode(true);
  unsubscribe();

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

test('drops a first value that arrives after unsubscribing', async () => {
  const listener = jest.fn();

  const unsubscribe = lowPower.subscribe(listener);
  unsubscribe();
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});

test('unsubscribing removes the native listener', () => {
  const unsubscribe = lowPower.subscribe(jest.fn());
  expect(fakeBattery.listenerCount).toBe(1);

  unsubscribe();
  expect(fakeBattery.listenerCount).toBe(0);
});
