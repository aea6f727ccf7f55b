import { useSelector } from 'react-redux';

import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { selectIsOnline } from '../../util/state/deviceSlice';

/** Returns a function that opens a URL in the app that handles it, or says that there is none. */
export function useOpenLink() {
  const { links } = useServices();
  const { showToast } = useToast();
  return (url) => links.open(url).catch(() => showToast('No app available'));
}

/** Returns the two ways to open a website. Offline, each shows `offlineMessage` and opens nothing. */
export function useOpenWebsite(offlineMessage) {
  const { browser } = useServices();
  const { showToast } = useToast();
  const openLink = useOpenLink();
  const isOnline = useSelector(selectIsOnline);
  const requireConnection = (open) => (url) => (isOnline ? open(url) : showToast(offlineMessage));

  return {
    // An Android phone may have a browser that does not support Custom Tabs.
    openInApp: requireConnection((url) => browser.open(url).catch(() => openLink(url))),
    openInSystemBrowser: requireConnection(openLink),
  };
}
