import { Platform } from 'react-native';

import { links } from './links';

jest.mock('expo-linking', () => ({
  openURL: () => Promise.reject(new Error('Unable to open URL')),
}));

test('a link that no app handles rejects', async () => {
  await expect(links.open('whatsapp://send?phone=20100')).rejects.toThrow('Unable to open URL');
});

test('a refused call rejects, except on an iPhone, where the user cancelled it', async () => {
  const [{ status }] = await Promise.allSettled([links.open('tel:+20100')]);

  expect(status).toBe(Platform.select({ ios: 'fulfilled', android: 'rejected' }));
});
