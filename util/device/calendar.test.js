import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { calendar } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const event = { title: 'Midface anatomy' };

function setPlatform(name, version) {
  jest.replaceProperty(Platform, 'OS', name);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test.each([
  ['ios', '17.0'],
  ['android', 14],
])('%s %s opens the editor without asking for permission', async (name, version) => {
  setPlatform(name, version);

  await calendar.addEvent(event);

  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
  expect(createEventInCalendarAsync).toHaveBeenCalledWith(event);
});

test('iOS 16 rejects when the permission is denied', async () => {
  setPlatform('ios', '16.4');
  requestCalendarPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(calendar.addEvent(event)).rejects.toThrow('permission is denied');
});
