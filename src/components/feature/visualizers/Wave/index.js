import {clamp} from 'react-native-reanimated';
import {COLORS, SPACING} from '../../../../constants/theme';
import {BeatGlow} from '../BeatGlow';
import {getReadoutBounds} from '../readoutBounds';
import {Spectrum} from './Spectrum';
import {Waveform} from './Waveform';

// Both SVGs are redrawn on every frame, so a tablet does not get taller ones.
const WAVEFORM_HEIGHT = {min: 64, max: 130};
const SPECTRUM_HEIGHT = {min: 46, max: 170};

const fitHeight = (availableHeight, {min, max}) =>
  clamp(availableHeight - SPACING.xl, min, max);

export function Wave({clock, layout, isActive}) {
  const {width, top, bottom, centerX, radius} = layout;
  const readout = getReadoutBounds(layout);
  const waveformY = (top + readout.top) / 2;
  const spectrumHeight = fitHeight(bottom - readout.bottom, SPECTRUM_HEIGHT);
  const spectrumY = bottom - SPACING.lg - spectrumHeight / 2;

  return (
    <>
      {/* The spectrum's mask is opaque, so the glows go on top. */}
      <Spectrum
        clock={clock}
        isActive={isActive}
        x={centerX}
        y={spectrumY}
        width={width - 2 * SPACING.lg}
        height={spectrumHeight}
      />
      <BeatGlow
        clock={clock}
        color={COLORS.pink}
        baseOpacity={0.04}
        flashOpacity={0.14}
        x={centerX}
        y={waveformY}
        radiusX={0.7 * width}
        radiusY={0.8 * radius}
      />
      <BeatGlow
        clock={clock}
        color={COLORS.orange}
        baseOpacity={0.16}
        flashOpacity={0.24}
        x={centerX}
        y={spectrumY + spectrumHeight / 4}
        radiusX={0.85 * width}
        radiusY={1.3 * radius}
      />
      <Waveform
        clock={clock}
        isActive={isActive}
        x={centerX}
        y={waveformY}
        width={width}
        height={fitHeight(readout.top - top, WAVEFORM_HEIGHT)}
      />
    </>
  );
}
