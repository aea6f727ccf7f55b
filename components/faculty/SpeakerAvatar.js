import { getInitials } from '../../util/faculty/names';
import Picture from '../ui/Picture';
import Text from '../ui/Text';
import { getAccentIndex, useTheme } from '../ui/theme';

export default function SpeakerAvatar({ speaker, size = 48 }) {
  const { color, backgroundColor } = useTheme().getAccent(getAccentIndex(speaker.id));
  return (
    <Picture
      url={speaker.photoUrl}
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }}
    >
      <Text
        variant="display"
        allowFontScaling={false}
        style={{ color, fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(speaker.fullName)}
      </Text>
    </Picture>
  );
}
