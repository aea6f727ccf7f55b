import { Dimensions } from 'react-native';

const SCALED_ATTRIBUTE = 'data-font-scaled';
/** react-native-web gives every Text and TextInput a `dir`, except a Text inside another. */
const TEXT_SELECTOR = '[dir], [dir] > span';

const SCALED_TEXT_RULE = `[${SCALED_ATTRIBUTE}] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}`;

/**
 * Returns the maximum font scale of each rendered element. react-native-web drops the font-scaling
 * props, so they are read from React's committed fiber tree.
 */
function readMaxMultipliers() {
  const container = document.getElementById('root');
  const rootKey = Object.keys(container).find((key) => key.startsWith('__reactContainer$'));
  const maxMultipliers = new Map();

  function visitChildren(parent, inheritedMultiplier) {
    for (let fiber = parent.child; fiber; fiber = fiber.sibling) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      const multiplier =
        allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? inheritedMultiplier);
      maxMultipliers.set(fiber.stateNode, multiplier);
      visitChildren(fiber, multiplier);
    }
  }

  visitChildren(container[rootKey].stateNode.current, Infinity);
  return maxMultipliers;
}

/** Leaves a keyword such as "normal" unchanged. */
function scaleLength(length, multiplier) {
  return length.endsWith('px') ? `${parseFloat(length) * multiplier}px` : length;
}

function scaleUnscaledText(fontScale) {
  const elements = document.querySelectorAll(`:is(${TEXT_SELECTOR}):not([${SCALED_ATTRIBUTE}])`);
  // Every size is read before any is written, because a nested Text may inherit its size.
  const baseSizes = [...elements].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  const maxMultipliers = readMaxMultipliers();
  for (const { element, fontSize, lineHeight } of baseSizes) {
    const multiplier = Math.min(fontScale, maxMultipliers.get(element) ?? Infinity);
    element.style.setProperty('--scaled-font-size', scaleLength(fontSize, multiplier));
    element.style.setProperty('--scaled-line-height', scaleLength(lineHeight, multiplier));
    element.setAttribute(SCALED_ATTRIBUTE, '');
  }
}

/**
 * Returns `setFontScale(fontScale)`, which emulates a phone's text size setting in the browser.
 * Call this before the first render, so that its Dimensions listener precedes the app's.
 */
export function createFontScaleEmulator() {
  let fontScale = 1;
  const observer = new MutationObserver(() => scaleUnscaledText(fontScale));
  const styleSheet = new CSSStyleSheet();
  document.adoptedStyleSheets.push(styleSheet);
  // react-native-web reports a font scale of 1 after each resize.
  Dimensions.addEventListener('change', (dimensions) => (dimensions.window.fontScale = fontScale));

  return function setFontScale(newFontScale) {
    fontScale = newFontScale;
    observer.disconnect();
    for (const element of document.querySelectorAll(`[${SCALED_ATTRIBUTE}]`)) {
      element.removeAttribute(SCALED_ATTRIBUTE);
    }
    if (fontScale !== 1) {
      styleSheet.replaceSync(SCALED_TEXT_RULE);
      scaleUnscaledText(fontScale);
      observer.observe(document.body, { childList: true, subtree: true });
    }
    window.visualViewport.dispatchEvent(new Event('resize'));
  };
}
