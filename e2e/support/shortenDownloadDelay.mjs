/** Runs in the page. Reduces the app's random delay before a download from 30 s to 0.3 s at most. */
export function shortenDownloadDelay() {
  const getRandom = Math.random;
  Math.random = () => getRandom() / 100;
}
