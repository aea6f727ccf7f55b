import Constants from 'expo-constants';

import { createDeviceServices } from '../../util/device/deviceServices';
import { createClock, getApiUrl } from './environment';

/** Returns the real device services, with the dev clock and the dev server's address. */
export function createServices() {
  const [hostname] = Constants.expoConfig.hostUri.split(':');
  return { ...createDeviceServices(getApiUrl(hostname)), clock: createClock() };
}
