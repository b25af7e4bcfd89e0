import {useMemo, useState} from 'react';

const MIN_RADIUS = 112;
const MAX_RADIUS = 280;

/**
 * Measures the Live screen and the area between its header and its controls.
 * `layout` is null until both are known.
 */
export function useLiveLayout() {
  const [screenFrame, setScreenFrame] = useState(null);
  const [readoutFrame, setReadoutFrame] = useState(null);

  const {width, height} = screenFrame ?? {};
  const {y: top, height: readoutHeight} = readoutFrame ?? {};
  const layout = useMemo(() => {
    if (!width || !readoutHeight) {
      return null;
    }
    const fittedRadius = 0.41 * Math.min(width, readoutHeight);
    return {
      width,
      height,
      top,
      bottom: top + readoutHeight,
      centerX: width / 2,
      centerY: top + readoutHeight / 2,
      radius: Math.round(
        Math.max(MIN_RADIUS, Math.min(MAX_RADIUS, fittedRadius)),
      ),
    };
  }, [width, height, top, readoutHeight]);

  return {
    layout,
    radius: layout?.radius ?? MIN_RADIUS,
    onScreenLayout: createLayoutHandler(setScreenFrame),
    onReadoutLayout: createLayoutHandler(setReadoutFrame),
  };
}

function createLayoutHandler(setFrame) {
  return ({nativeEvent: {layout: frame}}) => {
    // A screen that is hidden under another one can measure as empty.
    if (frame.width > 0) {
      setFrame(frame);
    }
  };
}
