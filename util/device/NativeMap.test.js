import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createVisitContent } from '../../test/visitContent';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

function loadNativeMap(extra) {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { extra } }));
  return require('./NativeMap').NativeMap;
}

test('without a Google key there is a map on iOS and none on Android', () => {
  const NativeMap = loadNativeMap({ hasAndroidMapsKey: false });

  expect(NativeMap !== null).toBe(Platform.OS === 'ios');
});

test('with a key the map mounts with a pin for each hotel and the venue', () => {
  const NativeMap = loadNativeMap({ hasAndroidMapsKey: true });
  const { venue, hotels } = createVisitContent();

  render(<NativeMap venue={venue} hotels={hotels} />);

  expect(screen.toJSON().children.map(({ props }) => [props.title, props.coordinate])).toEqual([
    ['Garden Hotel', { latitude: 30.0133, longitude: 31.2421 }],
    ['River Inn', { latitude: 29.9962, longitude: 31.2277 }],
    ['Museum Conference Centre', { latitude: 30.0085, longitude: 31.2482 }],
  ]);
});
