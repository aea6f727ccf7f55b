import Navigation from 'lucide-react-native/icons/navigation';

import { createMapsUrl } from '../../util/links/externalLinks';
import { useOpenLink } from '../content/useExternalLinks';
import Button from '../ui/Button';

/** `location` is the venue or a hotel. */
export default function OpenInMapsButton({ location, style }) {
  const openLink = useOpenLink();
  return (
    <Button
      label="Open in maps"
      icon={Navigation}
      variant="secondary"
      onPress={() => openLink(createMapsUrl(location))}
      style={style}
    />
  );
}
