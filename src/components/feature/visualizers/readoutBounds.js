// Live keeps its readout within this fraction of `layout.radius` of the centre.
const HALF_HEIGHT_RATIO = 0.68;

export function getReadoutBounds({centerY, radius}) {
  const halfHeight = HALF_HEIGHT_RATIO * radius;
  return {top: centerY - halfHeight, bottom: centerY + halfHeight};
}
