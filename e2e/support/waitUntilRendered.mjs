const STABLE_FRAME_COUNT = 5;

/** Waits until the DOM has not changed for several frames and every finite animation has ended. */
export function waitUntilRendered(page) {
  return page.evaluate(async (stableFrameCount) => {
    const isAnimating = (animation) =>
      animation.playState === 'running' && animation.effect.getTiming().iterations !== Infinity;
    let frameCount = 0;
    const observer = new MutationObserver(() => (frameCount = 0));
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    while (frameCount < stableFrameCount) {
      await new Promise(requestAnimationFrame);
      frameCount = document.getAnimations().some(isAnimating) ? 0 : frameCount + 1;
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}
