import { launchApp, pressControl } from '../../test/launchApp';
import SessionCard from './SessionCard';
import StarButton from './StarButton';

jest.mock('./SessionCard', () => jest.fn(jest.requireActual('./SessionCard').default));
jest.mock('./StarButton', () => jest.fn(jest.requireActual('./StarButton').default));

test('a star re-renders its own button and no other part of the list', async () => {
  await launchApp({ path: 'agenda' });
  jest.clearAllMocks();

  await pressControl('checkbox', 'Star Midface anatomy');

  expect(StarButton.mock.calls.map(([props]) => props.session.id)).toEqual(['anatomy']);
  expect(SessionCard).not.toHaveBeenCalled();
});

test('a star writes only the stars', async () => {
  const { services } = await launchApp({ path: 'agenda' });
  services.storage.setItem.mockClear();

  await pressControl('checkbox', 'Star Midface anatomy');

  expect(services.storage.setItem.mock.calls.map(([key]) => key)).toEqual(['persist:personal']);
});
