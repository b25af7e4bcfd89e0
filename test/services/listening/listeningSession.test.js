import {renderClickTrack} from '../../../dev/audio/signals';
import {createListeningSession} from '../../../src/services/listening/listeningSession';
import {playAudio} from '../../support/playAudio';
import {createFakeSystem} from './createFakeSystem';

let system;
let session;
let summaries;

function playClicks({bpm = 120, seconds, sampleRate}) {
  playAudio(
    system.audioSource,
    renderClickTrack({bpm, seconds, sampleRate}),
    sampleRate,
  );
}

beforeEach(async () => {
  jest.useFakeTimers();
  system = createFakeSystem();
  summaries = [];
  session = createListeningSession({
    ...system,
    onStatusChange: () => {},
    onSummary: summary => summaries.push(summary),
  });
  await session.start();
});

afterEach(() => session.stop());

test('repeated start calls share one permission request', async () => {
  await session.start();

  expect(system.microphonePermission.request).toHaveBeenCalledTimes(1);
});

test('summaries arrive twice a second, not with each chunk', () => {
  playClicks({seconds: 4.9});

  expect(summaries).toHaveLength(10);
});

test('an analysis listener gets every chunk until it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = session.subscribeToAnalysis(listener);
  playClicks({seconds: 1});
  unsubscribe();
  playClicks({seconds: 1});

  expect(listener).toHaveBeenCalledTimes(10);
});

test('short chunks reach an analysis listener once a frame', () => {
  const listener = jest.fn();
  session.subscribeToAnalysis(listener);
  for (let elapsedMs = 0; elapsedMs < 1000; elapsedMs += 10) {
    system.audioSource.emitChunk(new Float32Array(441));
  }

  expect(listener).toHaveBeenCalledTimes(50);
});

test('a change of sample rate does not change the tempo', () => {
  playClicks({seconds: 3});
  playClicks({seconds: 7, sampleRate: 48000});

  expect(summaries.at(-1).displayedBpm).toBeCloseTo(120, 1);
});

test('the selected BPM range reaches the detector', () => {
  session.setBpmRange('r80_200');
  playClicks({bpm: 190, seconds: 7});

  expect(summaries.at(-1).displayedBpm).toBeCloseTo(190, 0);
});

test('a new BPM range restarts warm-up', () => {
  playClicks({seconds: 7});
  session.setBpmRange('r60_180');
  playClicks({seconds: 0.1});

  expect(summaries.at(-1)).toMatchObject({
    status: 'warmup',
    displayedBpm: null,
  });
});

test('an unchanged BPM range keeps the lock', () => {
  playClicks({seconds: 7});
  session.setBpmRange('r70_180');
  playClicks({seconds: 1});

  expect(summaries.at(-1).status).toBe('locked');
});

test('audio after a stall restarts warm-up', async () => {
  playClicks({seconds: 7});
  await jest.advanceTimersByTimeAsync(2100);
  playClicks({seconds: 0.1});

  expect(summaries.at(-1)).toMatchObject({
    status: 'warmup',
    displayedBpm: null,
  });
});
