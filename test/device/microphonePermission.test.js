import {fakePermission, MAX_PROMPT_COUNT} from './fakes';

import {Linking} from 'react-native';

import {microphonePermission} from '../../src/device/microphonePermission';

test.each([true, false])(
  'check resolves to %s without a prompt',
  async isGranted => {
    fakePermission.isGranted = isGranted;

    await expect(microphonePermission.check()).resolves.toBe(isGranted);
    expect(fakePermission.promptCount).toBe(0);
  },
);

test.each([true, false])(
  'request resolves to the prompt result %s',
  async isPromptAccepted => {
    fakePermission.isPromptAccepted = isPromptAccepted;

    await expect(microphonePermission.request()).resolves.toBe(
      isPromptAccepted,
    );
    expect(fakePermission.promptCount).toBe(1);
  },
);

test.each(['check', 'request'])(
  '%s resolves to false when the permission is blocked',
  async methodName => {
    fakePermission.promptCount = MAX_PROMPT_COUNT;

    await expect(microphonePermission[methodName]()).resolves.toBe(false);
  },
);

test.each([
  ['granted', true],
  ['revoked', false],
])('check detects a permission %s in system settings', async (_, isGranted) => {
  fakePermission.isPromptAccepted = !isGranted;
  await microphonePermission.request();

  fakePermission.isGranted = isGranted;

  await expect(microphonePermission.check()).resolves.toBe(isGranted);
});

test('openSettings opens the system settings', () => {
  microphonePermission.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
