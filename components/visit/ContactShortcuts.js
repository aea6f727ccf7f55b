import { createContactUrl } from '../../util/links/externalLinks';
import { useOpenLink } from '../content/useExternalLinks';
import ShortcutRow from '../ui/ShortcutRow';
import { CONTACT_KINDS } from './contactKinds';

/** One button for the first of `channels` of each known kind. */
export default function ContactShortcuts({ channels }) {
  const openLink = useOpenLink();
  const shortcuts = [...CONTACT_KINDS].flatMap(([kind, { icon, actionLabel }]) => {
    const channel = channels.find((item) => item.kind === kind);
    if (!channel) return [];
    return { label: actionLabel, icon, onPress: () => openLink(createContactUrl(channel)) };
  });

  if (shortcuts.length === 0) return null;
  return <ShortcutRow shortcuts={shortcuts} isCompact />;
}
