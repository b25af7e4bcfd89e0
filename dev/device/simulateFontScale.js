import {Dimensions, StyleSheet} from 'react-native';

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span';

/** react-native-web drops the scaling props, so they are read from React's tree. */
function getTextProps(element) {
  const fiberKey = Object.keys(element).find(key =>
    key.startsWith('__reactFiber'),
  );
  let fiber = element[fiberKey].return;
  while (!['Text', 'TextInput'].includes(fiber.type?.displayName)) {
    fiber = fiber.return;
  }
  return fiber.memoizedProps;
}

/** Scales text as a phone's text size setting does, honouring each text's limits. */
export function simulateFontScale(fontScale) {
  const setFontScale = ({window}) => Object.assign(window, {fontScale});
  setFontScale({window: Dimensions.get('window')});
  Dimensions.addEventListener('change', setFontScale);

  function scaleText(element) {
    const {
      allowFontScaling = true,
      maxFontSizeMultiplier = Infinity,
      style,
    } = getTextProps(element);
    if (!allowFontScaling) {
      return;
    }
    const scale = Math.min(fontScale, maxFontSizeMultiplier);
    const {fontSize, lineHeight} = StyleSheet.flatten(style);
    element.style.fontSize = fontSize ? `${fontSize * scale}px` : '';
    element.style.lineHeight = lineHeight ? `${lineHeight * scale}px` : '';
  }

  new MutationObserver(() =>
    document.querySelectorAll(TEXT_SELECTOR).forEach(scaleText),
  ).observe(document.body, {childList: true, subtree: true});
}
