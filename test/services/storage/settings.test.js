import {openTestStorage} from './support';

const DEFAULT_SETTINGS = {
  defaultVisualizer: 'normal',
  keepAwake: true,
  bpmRange: 'r70_180',
  hapticBeat: false,
  permissionPrimerSeen: false,
};

test('a new database has the default settings', async () => {
  const {storage} = await openTestStorage();

  expect(await storage.getSettings()).toEqual(DEFAULT_SETTINGS);
});

test.each([
  {defaultVisualizer: 'mirrorball'},
  {keepAwake: false},
  {bpmRange: 'r80_200'},
  {hapticBeat: true, permissionPrimerSeen: true},
])('updating %p leaves the other settings unchanged', async changes => {
  const {storage} = await openTestStorage();

  await storage.updateSettings(changes);

  expect(await storage.getSettings()).toEqual({
    ...DEFAULT_SETTINGS,
    ...changes,
  });
});

test('an unknown setting rejects the whole update', async () => {
  const {storage} = await openTestStorage();

  await expect(
    storage.updateSettings({hapticBeat: true, volume: 1}),
  ).rejects.toThrow('Unknown setting "volume"');
  expect(await storage.getSettings()).toEqual(DEFAULT_SETTINGS);
});
