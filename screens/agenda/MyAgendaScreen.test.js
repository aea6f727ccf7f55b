import { fireEvent, screen } from '@testing-library/react-native';

import { createChangedContent, createContent, createContentWithout } from '../../test/content';
import { flushPendingWork, launchApp, pressControl } from '../../test/launchApp';
import { launchWithStars } from '../../test/stars';

const path = 'my-agenda';

test('an empty agenda leads to the programme', async () => {
  await launchApp({ path });

  await pressControl('button', 'Browse the agenda');

  expect(screen.getByText('Midface anatomy')).toBeOnTheScreen();
});

test('flags both of two overlapping sessions', async () => {
  await launchWithStars(['Lip rejuvenation', 'Vascular occlusion', 'Midface anatomy'], { path });

  const tags = screen.getAllByText(/^Overlaps with/).map((tag) => tag.props.children);
  expect(tags).toEqual(['Overlaps with Vascular occlusion', 'Overlaps with Lip rejuvenation']);
});

test('a screen reader removes a star without swiping', async () => {
  await launchWithStars(['Midface anatomy'], { path });

  fireEvent(screen.getByRole('button', { name: /^Midface anatomy/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'remove' },
  });
  await flushPendingWork();

  expect(screen.getByText('Your agenda is empty')).toBeOnTheScreen();
});

test('Undo restores a removed star', async () => {
  await launchWithStars(['Midface anatomy'], { path });
  await pressControl('checkbox', 'Star Midface anatomy');

  await pressControl('button', 'Undo');

  expect(screen.getByRole('checkbox', { name: 'Star Midface anatomy' })).toBeChecked();
});

test.each([
  ['time', { start: '09:15', end: '10:00' }, 'was 09:00–09:45'],
  ['hall', { hallId: 'nile' }, 'was in Main Hall'],
  ['day', { day: 2 }, 'was Fri 09:00–09:45'],
])('a new %s is tagged Updated with the old one', async (_, changes, expectedText) => {
  const { publishContent } = await launchWithStars(['Midface anatomy'], { path });

  await publishContent(createChangedContent('anatomy', changes));

  expect(screen.getByText('Updated')).toBeOnTheScreen();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a new title is not tagged Updated', async () => {
  const { publishContent } = await launchWithStars(['Midface anatomy'], { path });

  await publishContent(createChangedContent('anatomy', { title: 'Midface layers' }));

  expect(screen.getByText('Midface layers')).toBeOnTheScreen();
  expect(screen.queryByText('Updated')).not.toBeOnTheScreen();
});

test('opening the session clears Updated', async () => {
  const { publishContent } = await launchWithStars(['Midface anatomy'], { path });
  await publishContent(createChangedContent('anatomy', { hallId: 'nile' }));

  await pressControl('button', /^Midface anatomy/);
  expect(screen.getByText('was in Main Hall')).toBeOnTheScreen();
  await pressControl('button', 'Back');

  expect(screen.queryByText('Updated')).not.toBeOnTheScreen();
});

test('the star of a removed session disappears', async () => {
  const { publishContent } = await launchWithStars(['Midface anatomy'], { path });

  await publishContent(createContentWithout('anatomy'));

  expect(screen.getByText('Your agenda is empty')).toBeOnTheScreen();
});

test('the star returns when the session is published again', async () => {
  const { publishContent } = await launchWithStars(['Midface anatomy'], { path });
  await publishContent(createContentWithout('anatomy'));

  await publishContent(createContent({ contentVersion: 3 }));

  expect(screen.getByRole('checkbox', { name: 'Star Midface anatomy' })).toBeChecked();
});
