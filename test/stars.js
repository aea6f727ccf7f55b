import { launchApp, pressControl } from './launchApp';

/** Stars the Day 1 sessions with these `titles`, then restarts the app with `options`. */
export async function launchWithStars(titles, options) {
  const { restartApp } = await launchApp({ path: 'agenda' });
  for (const title of titles) await pressControl('checkbox', `Star ${title}`);
  return restartApp({ path: '', ...options });
}
