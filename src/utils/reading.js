import {format} from 'date-fns/format';
import uuid from 'react-native-uuid';
import {roundBpm} from './bpm';

/** Returns an unsaved reading with the current time and no text. */
export function createDraftReading({bpm, confidence}) {
  const createdAt = new Date().toISOString();
  return {
    id: uuid.v4(),
    label: '',
    note: null,
    bpm: roundBpm(bpm),
    confidence,
    createdAt,
    updatedAt: createdAt,
  };
}

export function getDefaultLabel({createdAt}) {
  return `Reading ${format(createdAt, 'HH:mm')}`;
}

/** Returns `reading` with the form's `label` and `note` in their stored form. */
export function applyFormValues(reading, {label, note}) {
  return {
    ...reading,
    label: label.trim() || getDefaultLabel(reading),
    note: note.trim() || null,
  };
}
