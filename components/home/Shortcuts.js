import { useNavigation } from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import Star from 'lucide-react-native/icons/star';
import Ticket from 'lucide-react-native/icons/ticket';

import ShortcutRow from '../ui/ShortcutRow';

export default function Shortcuts() {
  const navigation = useNavigation();

  return (
    <ShortcutRow
      shortcuts={[
        { label: 'My agenda', icon: Star, onPress: () => navigation.navigate('MyAgenda') },
        { label: 'Registration', icon: Ticket, onPress: () => navigation.navigate('Registration') },
        { label: 'Badge', icon: QrCode, onPress: () => navigation.navigate('Badge') },
      ]}
    />
  );
}
