import { StyleSheet, View } from 'react-native';

import Card from '../ui/Card';
import Text from '../ui/Text';
import { SPACING } from '../ui/theme';
import ContactButton from './ContactButton';

export default function MissingCodeHelp() {
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="bodyStrong">
        No code?
      </Text>
      <Text variant="caption" color="textMuted">
        It can take a minute to arrive. Look in your spam folder and check the address above. At the
        venue, the desk can also find you by name.
      </Text>
      <View style={styles.action}>
        <ContactButton variant="text" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingTop: 14, paddingHorizontal: SPACING.screen },
  action: { alignItems: 'flex-start' },
});
