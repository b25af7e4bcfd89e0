import {useState} from 'react';
import {decodeAudioFile} from '../audio/decodeAudioFile';
import {MAX_BPM, MIN_BPM, SOURCE_LABELS} from '../controls';

export function SourceControls({state, onChange}) {
  const [errorMessage, setErrorMessage] = useState(null);

  function handleBpmChange({target}) {
    setErrorMessage(
      target.validity.valid
        ? null
        : `Enter a tempo from ${MIN_BPM} to ${MAX_BPM}.`,
    );
    if (target.validity.valid) {
      onChange({bpm: target.valueAsNumber});
    }
  }

  async function handleFileChange({target}) {
    const [file] = target.files;
    try {
      onChange({fileSamples: file ? await decodeAudioFile(file) : null});
      setErrorMessage(null);
    } catch {
      setErrorMessage(
        `${file.name} is not an audio file that this browser can decode.`,
      );
    }
  }

  function selectSource(source) {
    setErrorMessage(null);
    onChange({source});
  }

  return (
    <fieldset>
      <legend>Audio source</legend>
      {Object.entries(SOURCE_LABELS).map(([source, label]) => (
        <label key={source}>
          <input
            type="radio"
            name="source"
            checked={state.source === source}
            disabled={source === 'microphone' && !state.hasMicrophone}
            onChange={() => selectSource(source)}
          />
          {label}
        </label>
      ))}
      {['click', 'groove'].includes(state.source) && (
        <label>
          Tempo (BPM)
          <input
            type="number"
            required
            min={MIN_BPM}
            max={MAX_BPM}
            step="any"
            defaultValue={state.bpm}
            onChange={handleBpmChange}
          />
        </label>
      )}
      {state.source === 'file' && (
        <label>
          <input
            type="file"
            accept="audio/*"
            aria-label="File to play"
            onChange={handleFileChange}
          />
        </label>
      )}
      {errorMessage && <p role="alert">{errorMessage}</p>}
      {!state.hasMicrophone && (
        <p>No microphone found, so Tactus starts on the generated groove.</p>
      )}
      <p>
        {state.source === 'microphone'
          ? 'Microphone input needs a Chromium-based browser.'
          : 'This sound goes straight to the app, not to your speakers.'}
      </p>
    </fieldset>
  );
}
