import fc from 'fast-check';
import {createMicrophoneLifecycle} from '../../../src/services/listening/microphoneLifecycle';
import {createFakeSystem} from './createFakeSystem';

const CHUNK = new Float32Array(1024);
const DEBOUNCE_MS = 300;

/** A phone changes the permission only while the app is in the background. */
async function changePermission({system}, isGranted) {
  system.setAppState('background');
  await jest.advanceTimersByTimeAsync(0);
  system.isGranted = isGranted;
}

// Synchronous events leave permission results pending, so the two interleave.
const EVENTS = {
  pause(run) {
    run.pausedAtMs ??= Date.now();
    run.lifecycle.setPauseRequested(true);
  },
  resume(run) {
    run.pausedAtMs = null;
    run.lifecycle.setPauseRequested(false);
  },
  background: ({system}) => system.setAppState('background'),
  inactive: ({system}) => system.setAppState('inactive'),
  active: ({system}) => system.setAppState('active'),
  grant: run => changePermission(run, true),
  revoke: run => changePermission(run, false),
  chunk: ({system}) => system.audioSource.emitChunk(CHUNK),
  mute: ({system}) => system.audioSource.emitInterrupt(true),
  unmute: ({system}) => system.audioSource.emitInterrupt(false),
  advance100Ms: () => jest.advanceTimersByTimeAsync(100),
  advance300Ms: () => jest.advanceTimersByTimeAsync(300),
  advance2500Ms: () => jest.advanceTimersByTimeAsync(2500),
};

/** Runs seeded random event sequences, with a check after each event and at the end. */
function checkProperty({afterEachEvent = () => {}, afterAllEvents = () => {}}) {
  jest.useFakeTimers();
  const eventNames = fc.array(fc.constantFrom(...Object.keys(EVENTS)), {
    maxLength: 60,
    size: 'max',
  });
  const property = fc.asyncProperty(
    fc.boolean(),
    eventNames,
    async (isGranted, names) => {
      const run = {
        system: createFakeSystem({isGranted}),
        pausedAtMs: null,
        state: null,
      };
      run.lifecycle = createMicrophoneLifecycle({
        ...run.system,
        onChunk: () => {},
        onStateChange: state => (run.state = state),
      });
      await run.lifecycle.start();
      for (const name of names) {
        await EVENTS[name](run);
        afterEachEvent(run);
      }
      await afterAllEvents(run);
      run.lifecycle.stop();
    },
  );
  return fc.assert(property, {seed: 20270108, numRuns: 300});
}

const checkMicrophoneIsOffWhen = isForbidden =>
  checkProperty({
    afterEachEvent: run =>
      expect(isForbidden(run) && run.system.audioSource.isCapturing).toBe(
        false,
      ),
  });

test('the microphone is never on in the background', () =>
  checkMicrophoneIsOffWhen(
    ({system}) => system.appState.currentState === 'background',
  ));

test('the microphone is never on without the permission', () =>
  checkMicrophoneIsOffWhen(({system}) => !system.isGranted));

test('the microphone is never on while the state is off or denied', () =>
  checkMicrophoneIsOffWhen(({state}) => state === 'off' || state === 'denied'));

test('the microphone is off within one debounce interval of Pause, and stays off', () =>
  checkMicrophoneIsOffWhen(
    ({pausedAtMs}) =>
      pausedAtMs !== null && Date.now() - pausedAtMs >= DEBOUNCE_MS,
  ));

test('start and stop calls alternate', () =>
  checkProperty({
    afterAllEvents({system}) {
      const {calls} = system.audioSource;
      expect(calls).toEqual(
        calls.map((_, index) => (index % 2 ? 'stop' : 'start')),
      );
    },
  }));

test('capture returns once it is granted, in the foreground and resumed', () =>
  checkProperty({
    async afterAllEvents(run) {
      if (!run.system.isGranted) {
        await EVENTS.grant(run);
      }
      if (run.system.appState.currentState !== 'active') {
        EVENTS.active(run);
      }
      for (const name of ['resume', 'advance300Ms', 'unmute', 'chunk']) {
        await EVENTS[name](run);
      }
      expect(run.state).toBe('on');
      expect(run.system.audioSource.isCapturing).toBe(true);
    },
  }));
