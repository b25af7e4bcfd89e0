// Written by `npm run bench:fit`. docs/detector.md explains each table.
export const FITTED_WEIGHTS = {
  metreTemplates: [
    [
      0.05, 0.54, 0.47, 1.74, -0.43, 0.17, 1.07, -0.33, 0.98, 0.67, 0.55, 0.44,
      0.02, 0.72, -0.32,
    ],
    [
      0.53, -0.36, 0.55, 0.76, 0.03, 0.3, 0.94, 0.28, 0.19, 1.46, 0.25, 0.39,
      0.77, 1.17, 0.43,
    ],
    [
      0.03, -0.04, 0.68, 0.68, -0.13, 0.62, 0.22, -0.06, 1.25, 0.24, 0.21, 0.6,
      -0.03, -1.04, -0.05,
    ],
  ],
  chanceLevel: {
    intercept: 9.71,
    logOdds: -0.37,
    aperiodicity: 2.23,
    beatStrength: -3.19,
    pitchPersistence: -5.1,
    burstiness: 1.15,
    onsetWidth: -13.48,
    swellWidth: 4.7,
  },
  beatTemplate: [
    6.11, 4.29, 1.32, -0.22, -1.28, -0.75, -2.76, -2.27, -0.81, -1.03, -2.08,
    -0.69, 1.17, 1.13, -0.01, -0.66, -0.89, -1.37, 0.74, 0.81, 0.08, -0.59,
    -1.4, 1.14,
  ],
};
