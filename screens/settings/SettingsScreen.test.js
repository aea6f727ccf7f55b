import { screen } from '@testing-library/react-native';

import palette from '../../components/ui/palette.json';
import { launchApp, pressControl } from '../../test/launchApp';
import { launchWithStars } from '../../test/stars';

const path = 'settings';

async function clearCache() {
  await pressControl('button', 'Clear cached content');
  await pressControl('button', 'Clear');
}

test('the chosen theme applies after a restart', async () => {
  const { restartApp } = await launchApp({ path });
  await pressControl('radio', 'Dark');

  const { services } = await restartApp();

  expect(screen.getByText('App version')).toHaveStyle({ color: palette.dark.text });
  expect(services.appearance.setTheme).toHaveBeenLastCalledWith('dark');
});

test('shows the app version', async () => {
  await launchApp({ path });

  expect(screen.getByText('1.0.0 (12)')).toBeOnTheScreen();
});

test('cancelling keeps the cached content', async () => {
  const { restartApp } = await launchApp({ path });
  await pressControl('button', 'Clear cached content');
  await pressControl('button', 'Cancel');

  await restartApp({ path: 'agenda', isOnline: false });

  expect(screen.getByText('Midface anatomy')).toBeOnTheScreen();
});

test('clearing removes the content and the pictures', async () => {
  const { services } = await launchApp({ path });
  await services.network.setIsOnline(false);

  await clearCache();
  await pressControl('button', 'Back');

  expect(screen.getByText('Agenda unavailable — connect once to download')).toBeOnTheScreen();
  expect(services.images.clearCache).toHaveBeenCalledTimes(1);
});

test('clearing online downloads the content again, with the stars kept', async () => {
  const { server } = await launchWithStars(['Midface anatomy'], { path });

  await clearCache();
  await pressControl('button', 'Back');

  expect(server.countRequests('/content')).toBe(2);
  expect(screen.getByRole('checkbox', { name: 'Star Midface anatomy' })).toBeChecked();
});
