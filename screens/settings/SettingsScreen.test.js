import { screen } from '@testing-library/react-native';

import palette from '../../components/ui/palette.json';
import { launchApp, press } from '../../test/launchApp';
import { launchWithStars } from '../../test/stars';

const path = 'settings';

async function clearCache() {
  await press('button', 'Clear cached content');
  await press('button', 'Clear');
}

test('the chosen theme applies after a restart', async () => {
  const { restart } = await launchApp({ path });
  await press('radio', 'Dark');

  const { services } = await restart();

  expect(screen.getByText('App version')).toHaveStyle({ color: palette.dark.text });
  expect(services.appearance.setTheme).toHaveBeenLastCalledWith('dark');
});

test('shows the app version', async () => {
  await launchApp({ path });

  expect(screen.getByText('1.0.0 (12)')).toBeOnTheScreen();
});

test('cancelling keeps the cached content', async () => {
  const { restart } = await launchApp({ path });
  await press('button', 'Clear cached content');
  await press('button', 'Cancel');

  await restart({ path: 'agenda', isOnline: false });

  expect(screen.getByText('Midface anatomy')).toBeOnTheScreen();
});

test('clearing removes the content and the pictures', async () => {
  const { services } = await launchApp({ path });
  await services.network.setIsOnline(false);

  await clearCache();
  await press('button', 'Back');

  expect(screen.getByText('Agenda unavailable — connect once to download')).toBeOnTheScreen();
  expect(services.images.clearCache).toHaveBeenCalledTimes(1);
});

test('clearing online downloads the content again, with the stars kept', async () => {
  const { server } = await launchWithStars(['Midface anatomy'], { path });

  await clearCache();
  await press('button', 'Back');

  expect(server.countRequests('/content')).toBe(2);
  expect(screen.getByRole('checkbox', { name: 'Star Midface anatomy' })).toBeChecked();
});
