import {screen} from '@testing-library/react-native';
import {renderGroove, renderSilence} from '../../dev/audio/signals';
import {renderLiveScreen} from '../support/renderApp';

const queryTrendText = () => screen.queryByText(/Steady|Faster|Slower/);

let play;

beforeEach(async () => {
  ({play} = await renderLiveScreen());
  await play(renderGroove({bpm: 120, seconds: 12}));
});

test('two estimates show no trend', () => {
  expect(screen.getByText('Locked')).toBeOnTheScreen();
  expect(queryTrendText()).toBeNull();
});

test.each([
  [120, 'Steady'],
  [124, 'Faster +4.0'],
  [116.5, 'Slower −3.5'],
])(
  'a piece that goes from 120 to %d BPM reads "%s"',
  async (bpm, expectedText) => {
    await play(renderGroove({bpm, seconds: 30}));

    expect(queryTrendText()).toHaveTextContent(expectedText);
  },
);

test('a new track hides the trend', async () => {
  await play(renderGroove({bpm: 120, seconds: 4}));
  await play(renderGroove({bpm: 140, seconds: 7}));

  expect(screen.getByText('140.0')).toBeOnTheScreen();
  expect(queryTrendText()).toBeNull();
});

test('warm-up begins a new piece', async () => {
  await play(renderSilence({seconds: 4}));
  await play(renderGroove({bpm: 123, seconds: 15}));

  expect(queryTrendText()).toHaveTextContent('Steady');
});
