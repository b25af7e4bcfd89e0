/** Runs in the page. Lists clipped text, overlapping text and small touch targets. */
export function findLayoutFaults(minTouchSize) {
  const TOLERANCE = 1.5;
  const CONTROL_SELECTOR =
    'button, input:not([role=switch]), textarea, [role=button], [role=radio], div[role=switch]';
  const dialogs = document.querySelectorAll(
    '[role=dialog], [role=alertdialog]',
  );
  const root = [...dialogs].at(-1) ?? document.getElementById('app');
  const findVisible = selector =>
    [...root.querySelectorAll(selector)].filter(element =>
      element.checkVisibility({opacityProperty: true}),
    );

  const intersect = (first, second) => ({
    left: Math.max(first.left, second.left),
    right: Math.min(first.right, second.right),
    top: Math.max(first.top, second.top),
    bottom: Math.min(first.bottom, second.bottom),
  });

  function measureText(element) {
    let rect = element.getBoundingClientRect();
    let isClipped = element.scrollWidth > element.clientWidth + TOLERANCE;
    let isInScroller = false;
    for (
      let parent = element.parentElement;
      parent !== document.body;
      parent = parent.parentElement
    ) {
      const {overflowY, position} = getComputedStyle(parent);
      if (overflowY !== 'visible' || position === 'fixed') {
        isInScroller ||= overflowY === 'auto';
        const visibleRect = intersect(rect, parent.getBoundingClientRect());
        const edges = isInScroller
          ? ['left', 'right']
          : Object.keys(visibleRect);
        isClipped ||= edges.some(
          edge => Math.abs(visibleRect[edge] - rect[edge]) > TOLERANCE,
        );
        rect = visibleRect;
      }
    }
    return {text: element.textContent, rect, isClipped};
  }

  function isOverlapping(first, second) {
    const {left, right, top, bottom} = intersect(first.rect, second.rect);
    return Math.min(right - left, bottom - top) > TOLERANCE;
  }

  function isTooSmall(control) {
    const {width, height} = control.getBoundingClientRect();
    return Math.round(Math.min(width, height)) < minTouchSize;
  }

  const texts = findVisible('[dir=auto]:not(input, textarea)').map(measureText);
  return [
    ...texts
      .filter(({isClipped}) => isClipped)
      .map(({text}) => `clipped: ${text}`),
    ...texts.flatMap((first, index) =>
      texts
        .slice(index + 1)
        .filter(second => isOverlapping(first, second))
        .map(second => `overlap: ${first.text} / ${second.text}`),
    ),
    ...findVisible(CONTROL_SELECTOR)
      .filter(isTooSmall)
      .map(control => `small target: ${control.ariaLabel}`),
  ];
}
