import { useServices } from './ServicesContext';
import { useToast } from './ToastContext';

/** Returns a function that opens the system's share sheet with a text. */
export function useShare() {
  const { sharing } = useServices();
  const { showToast } = useToast();
  return (text) => sharing.shareText(text).catch(() => showToast("Couldn't open sharing"));
}
