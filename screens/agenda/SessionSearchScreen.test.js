import { screen } from '@testing-library/react-native';

import { launchApp, pressControl, searchFor } from '../../test/launchApp';

async function searchSessions(query) {
  await launchApp({ path: 'agenda' });
  await pressControl('button', 'Search sessions');
  await searchFor(query);
}

test.each([
  ['title', 'OCCLUSION', 'Vascular occlusion'],
  ['speaker, on Day 2', 'diaz', 'Toxin in the neck'],
  ['hall', 'nile', 'Vascular occlusion'],
  ['description', 'ligaments', 'Midface anatomy'],
])('finds a session by %s', async (_, query, expectedTitle) => {
  await searchSessions(query);

  expect(screen.getByRole('checkbox')).toHaveAccessibleName(`Star ${expectedTitle}`);
});

test('says when nothing matches', async () => {
  await searchSessions('botany');

  expect(screen.getByText("No sessions match 'botany'")).toBeOnTheScreen();
});
