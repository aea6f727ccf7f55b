import { AFTER_EVENT, BEFORE_EVENT, getStar, starSessions } from '../appLocators.mjs';
import { rescheduleSession } from '../contentEdits.mjs';

export async function visitHomeScenes({ api, openApp, page, setOffline }, recordScene) {
  await openApp('/', { now: BEFORE_EVENT });
  await recordScene('before-event', 'Get your badge before you travel');
  await openApp('/');
  await recordScene('no-stars', 'Star sessions to see them here');

  const sessionIds = ['lip-rejuvenation', 'vascular-occlusion', 'ultrasound-guided-filler'];
  await starSessions({ page, openApp }, sessionIds);
  await openApp('/', { now: BEFORE_EVENT });
  await recordScene('before-event-with-stars', 'Fri 10:00');
  await openApp('/', { now: '2026-12-05T16:00:00+02:00' });
  await recordScene('stars-ended', 'have all ended');
  await openApp('/', { now: AFTER_EVENT });
  await recordScene('after-event', 'Thank you for attending');
  await openApp('/');
  await recordScene('event-day', 'min left');

  await rescheduleSession(api, 'vascular-occlusion', '10:40', '11:30');
  await openApp('/');
  await page.getByText('has moved').waitFor();
  await setOffline(true);
  await getStar(page, 'Lip and perioral rejuvenation').click();
  await recordScene('offline-with-moved-session-and-toast', 'Removed from My agenda');
}
