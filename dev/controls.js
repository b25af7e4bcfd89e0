export const SOURCE_LABELS = {
  microphone: 'Microphone',
  click: 'Click track',
  groove: 'Drum groove',
  noise: 'Noise',
  silence: 'Silence',
  file: 'Audio file',
};

export const MIN_BPM = 30;
export const MAX_BPM = 300;
const DEFAULT_BPM = 124;

/** The state that the panel edits and the stand-ins observe. */
export function createControls({hasMicrophone, searchParams}) {
  const listeners = new Set();
  const source = searchParams.get('source');
  const bpm = Number(searchParams.get('bpm'));
  const defaultSource = hasMicrophone ? 'microphone' : 'groove';
  let state = {
    hasMicrophone,
    source: Object.hasOwn(SOURCE_LABELS, source) ? source : defaultSource,
    bpm: bpm >= MIN_BPM && bpm <= MAX_BPM ? bpm : DEFAULT_BPM,
    fileSamples: null,
    isInterrupted: false,
    isStalled: false,
    isBackground: false,
    isLowPower: false,
    isWriteFailing: false,
  };

  return {
    getState: () => state,
    update(changes) {
      state = {...state, ...changes};
      [...listeners].forEach(listener => listener(changes));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
