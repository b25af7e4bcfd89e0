import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {renderGroove} from '../../dev/audio/signals';
import {pressButton, renderLiveScreen} from '../support/renderApp';

const announce = AccessibilityInfo.announceForAccessibilityWithOptions;
const getAnnouncements = () => announce.mock.calls.map(([text]) => text);

let play;

beforeEach(async () => {
  announce.mockClear();
  ({play} = await renderLiveScreen());
  await play(renderGroove({bpm: 120, seconds: 8}));
});

test('warm-up and the first lock are announced', () => {
  expect(getAnnouncements()).toEqual(['Listening…', 'Locked, 120.0 BPM']);
});

test("Android's live region carries the same text", () => {
  expect(screen.getByLabelText('Locked, 120.0 BPM')).toHaveProp(
    'aria-live',
    'polite',
  );
});

test('a change of under 2 BPM is not announced', async () => {
  await play(renderGroove({bpm: 121, seconds: 20}));

  expect(screen.queryByText('120.0')).toBeNull();
  expect(getAnnouncements()).toHaveLength(2);
});

test('a new tempo is announced', async () => {
  await play(renderGroove({bpm: 128, seconds: 12}));

  expect(getAnnouncements().at(-1)).toBe('Locked, 128.0 BPM');
});

test('a new status is announced', async () => {
  await pressButton('Pause');

  expect(getAnnouncements().at(-1)).toBe('Paused, 120.0 BPM');
});

test('nothing is announced while another screen is on top', async () => {
  await pressButton('Settings');
  await play(renderGroove({bpm: 128, seconds: 12}));

  expect(getAnnouncements()).toHaveLength(2);
});
