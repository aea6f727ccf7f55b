import { useNavigation } from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import Star from 'lucide-react-native/icons/star';
import Ticket from 'lucide-react-native/icons/ticket';
import { StyleSheet, View } from 'react-native';

import Text from '../ui/Text';
import { RADIUS, useTheme } from '../ui/theme';
import Touchable from '../ui/Touchable';

const SHORTCUTS = [
  { label: 'My agenda', icon: Star, screen: 'MyAgenda' },
  { label: 'Registration', icon: Ticket, screen: 'Registration' },
  { label: 'Badge', icon: QrCode, screen: 'Badge' },
];

export default function Shortcuts() {
  const navigation = useNavigation();
  const { colors } = useTheme();

  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ label, icon: Icon, screen }) => (
        <Touchable
          key={screen}
          aria-label={label}
          onPress={() => navigation.navigate(screen)}
          style={[styles.shortcut, { backgroundColor: colors.surfaceVariant }]}
        >
          <Icon size={22} color={colors.primary} />
          <Text variant="captionStrong" isCentered>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  shortcut: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 12,
    paddingHorizontal: 4,
    borderRadius: RADIUS.card,
  },
});
