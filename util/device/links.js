import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

function isIphoneCall(url) {
  return Platform.OS === 'ios' && !Platform.isPad && url.startsWith('tel:');
}

export const links = {
  /** Rejects when no app handles `url`. */
  async open(url) {
    try {
      await openURL(url);
    } catch (error) {
      // Every iPhone can call, so this rejection means that the user cancelled the system's prompt.
      if (!isIphoneCall(url)) throw error;
    }
  },
};
