import { launchApp, press } from './launchApp';

/** Stars the Day 1 sessions with these `titles`, then restarts the app with `options`. */
export async function launchWithStars(titles, options) {
  const { restart } = await launchApp({ path: 'agenda' });
  for (const title of titles) await press('checkbox', `Star ${title}`);
  return restart({ path: '', ...options });
}
