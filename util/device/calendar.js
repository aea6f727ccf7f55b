import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

function needsPermission() {
  return (
    Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION
  );
}

export const calendar = {
  /** Opens the system's event editor. Rejects when the user denies the calendar permission. */
  async addEvent(event) {
    if (needsPermission()) {
      const { granted } = await requestCalendarPermissionsAsync();
      if (!granted) throw new Error('calendar permission is denied');
    }
    return createEventInCalendarAsync(event);
  },
};
