import {createMicrophoneLifecycle} from '../../../src/services/listening/microphoneLifecycle';
import {createFakeSystem} from './createFakeSystem';

const CHUNK = new Float32Array(1024);

const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);

let system;
let lifecycle;
let states;
let onChunk;

async function startLifecycle() {
  await lifecycle.start();
  await advanceTime(300);
}

async function setAppState(appState) {
  system.setAppState(appState);
  await advanceTime(300);
}

beforeEach(() => {
  jest.useFakeTimers();
  system = createFakeSystem();
  states = [];
  onChunk = jest.fn();
  lifecycle = createMicrophoneLifecycle({
    ...system,
    onChunk,
    onStateChange: state => states.push(state),
  });
});

afterEach(() => lifecycle.stop());

describe('permission', () => {
  test('a denial never starts capture', async () => {
    system.isGranted = false;
    await startLifecycle();

    expect(states).toEqual(['denied']);
    expect(system.audioSource.calls).toEqual([]);
  });

  test('a request that throws counts as a denial', async () => {
    system.microphonePermission.request.mockRejectedValue(
      new Error('no activity'),
    );
    await startLifecycle();

    expect(states).toEqual(['denied']);
  });

  test('a grant in the system settings starts capture on return, with no prompt', async () => {
    system.isGranted = false;
    await startLifecycle();
    await setAppState('background');
    system.isGranted = true;
    await setAppState('active');

    expect(states).toEqual(['denied', 'on']);
    expect(system.microphonePermission.request).toHaveBeenCalledTimes(1);
  });

  test('a revocation in the background prevents the restart', async () => {
    await startLifecycle();
    await setAppState('background');
    system.isGranted = false;
    await setAppState('active');

    expect(states).toEqual(['on', 'off', 'denied']);
    expect(system.audioSource.calls).toEqual(['start', 'stop']);
  });

  test('a revocation that stalls the stream ends as denied', async () => {
    await startLifecycle();
    system.isGranted = false;
    await advanceTime(2000);

    expect(states).toEqual(['on', 'denied']);
    expect(system.audioSource.isCapturing).toBe(false);
  });

  test("Android's prompt does not count as background", async () => {
    system.microphonePermission.request.mockImplementation(async () => {
      system.setAppState('background');
      system.setAppState('active');
      return true;
    });
    await startLifecycle();

    expect(states).toEqual(['on']);
  });
});

describe('app state', () => {
  test('background stops capture synchronously, even inside the debounce', async () => {
    await lifecycle.start();
    system.setAppState('background');

    expect(system.audioSource.calls).toEqual(['start', 'stop']);
  });

  test('the foreground resumes capture', async () => {
    await startLifecycle();
    await setAppState('background');
    await setAppState('active');

    expect(states).toEqual(['on', 'off', 'on']);
  });

  test('the foreground does not override Pause', async () => {
    await startLifecycle();
    lifecycle.setPauseRequested(true);
    await setAppState('background');
    await setAppState('active');

    expect(system.audioSource.calls).toEqual(['start', 'stop']);
  });

  test("iOS's inactive state leaves capture running", async () => {
    await startLifecycle();
    await setAppState('inactive');
    await setAppState('active');

    expect(system.audioSource.calls).toEqual(['start']);
  });
});

describe('debounce', () => {
  test('the first request acts at once', async () => {
    await startLifecycle();
    lifecycle.setPauseRequested(true);

    expect(system.audioSource.isCapturing).toBe(false);
  });

  test('requests within 300 ms collapse into the last', async () => {
    await startLifecycle();
    [true, false, true, false].forEach(lifecycle.setPauseRequested);

    await advanceTime(299);
    expect(system.audioSource.calls).toEqual(['start', 'stop']);
    await advanceTime(1);
    expect(system.audioSource.calls).toEqual(['start', 'stop', 'start']);
  });
});

describe('stall', () => {
  test('2 s without a chunk restarts capture with no change of state', async () => {
    await lifecycle.start();
    await advanceTime(2000);

    expect(system.audioSource.calls).toEqual(['start', 'stop', 'start']);
    expect(states).toEqual(['on']);
  });

  test('each chunk resets the timeout', async () => {
    await lifecycle.start();
    await advanceTime(1999);
    system.audioSource.emitChunk(CHUNK);
    await advanceTime(1999);

    expect(system.audioSource.calls).toEqual(['start']);
  });

  test('a second stall is an interruption', async () => {
    await lifecycle.start();
    await advanceTime(4000);

    expect(states).toEqual(['on', 'interrupted']);
  });

  test('failed starts are retried until chunks arrive', async () => {
    const start = jest
      .spyOn(system.audioSource, 'start')
      .mockRejectedValue(new Error('busy'));
    await lifecycle.start();
    await advanceTime(60000);
    start.mockRestore();
    await advanceTime(2000);
    system.audioSource.emitChunk(CHUNK);

    expect(states).toEqual(['on', 'interrupted', 'on']);
  });
});

describe('interruption', () => {
  test('it ends by itself, without a restart', async () => {
    await startLifecycle();
    system.audioSource.emitInterrupt(true);
    system.audioSource.emitInterrupt(false);

    expect(states).toEqual(['on', 'interrupted', 'on']);
    expect(system.audioSource.calls).toEqual(['start']);
  });

  test('the zeros of a muted microphone are not analysed', async () => {
    await startLifecycle();
    system.audioSource.emitInterrupt(true);
    system.audioSource.emitChunk(CHUNK);

    expect(onChunk).not.toHaveBeenCalled();
  });

  test('a stall does not end it', async () => {
    await startLifecycle();
    system.audioSource.emitInterrupt(true);
    await advanceTime(2000);

    expect(states).toEqual(['on', 'interrupted']);
  });
});

describe('stop', () => {
  test('it releases the microphone and every timer', async () => {
    await lifecycle.start();
    lifecycle.stop();

    expect(system.audioSource.isCapturing).toBe(false);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('it cancels a pending permission request', async () => {
    const startPromise = lifecycle.start();
    lifecycle.stop();
    await startPromise;
    await setAppState('active');

    expect(system.audioSource.calls).toEqual([]);
  });
});
