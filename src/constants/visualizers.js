// The ids are stored in the settings table: renaming one needs a migration.
export const VISUALIZERS = [
  {id: 'normal', label: 'Wave', icon: 'waveform'},
  {id: 'pulse', label: 'Pulse', icon: 'circle-slice-8'},
  {id: 'ripple', label: 'Rings', icon: 'access-point'},
  {id: 'particles', label: 'Bursts', icon: 'creation'},
  {id: 'mirrorball', label: 'Disco', icon: 'web'},
];
