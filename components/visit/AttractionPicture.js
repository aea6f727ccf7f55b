import Binoculars from 'lucide-react-native/icons/binoculars';

import Picture from '../ui/Picture';
import { getAccentIndex, useTheme } from '../ui/theme';

const ASPECT_RATIO = 3 / 2;

export default function AttractionPicture({ attraction, iconSize, borderRadius }) {
  const { color, backgroundColor } = useTheme().getAccent(getAccentIndex(attraction.id));
  return (
    <Picture
      url={attraction.imageUrl}
      style={{ aspectRatio: ASPECT_RATIO, borderRadius, backgroundColor }}
    >
      <Binoculars size={iconSize} color={color} strokeWidth={1.6} />
    </Picture>
  );
}
