const PAUSE_MS = 500;
const MIN_SUFFIX_LENGTH = 6;

/** Returns the focus to `input` whenever a scanner's keystrokes would otherwise be lost. */
export function keepFocus(input) {
  const focusInput = () => input.focus({ preventScroll: true });
  document.addEventListener('keydown', (event) => {
    // Space, Tab and Enter stay with the focused control, so the page works by keyboard.
    const isCharacter = event.key?.length === 1 && event.key !== ' ';
    if (isCharacter && !event.ctrlKey && !event.metaKey) input.focus();
  });
  // On a touch screen, focusing would open the keyboard over the result.
  document.addEventListener('pointerup', (event) => {
    const isOnControl = event.target.closest('a, button');
    if (event.pointerType === 'mouse' && !isOnControl && getSelection().isCollapsed) focusInput();
  });
  window.addEventListener('focus', focusInput);
  focusInput();
}

/**
 * Returns a function that gives the end of the input's value that was typed after the last pause,
 * or '' if there was no pause. It is the badge code when a scanner typed after an abandoned search.
 */
export function trackTextSuffix(input) {
  let suffixIndex = 0;
  let lastInputTime = 0;
  input.addEventListener('beforeinput', (event) => {
    if (input.value === '' || event.timeStamp - lastInputTime > PAUSE_MS) {
      suffixIndex = input.selectionStart;
    }
    lastInputTime = event.timeStamp;
  });
  return function getTextSuffix() {
    const suffix = input.value.slice(suffixIndex, input.selectionStart);
    return suffix !== input.value && suffix.length >= MIN_SUFFIX_LENGTH ? suffix : '';
  };
}
