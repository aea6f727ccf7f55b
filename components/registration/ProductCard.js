import ExternalLink from 'lucide-react-native/icons/external-link';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Microscope from 'lucide-react-native/icons/microscope';
import Ticket from 'lucide-react-native/icons/ticket';
import { StyleSheet, View } from 'react-native';

import { useOpenWebsite } from '../content/useExternalLinks';
import Button from '../ui/Button';
import Card from '../ui/Card';
import IconButton from '../ui/IconButton';
import IconTile from '../ui/IconTile';
import Text from '../ui/Text';
import { SPACING } from '../ui/theme';

const KIND_ICONS = { congress: Ticket, cadaveric_course: Microscope, masterclass: GraduationCap };

export default function ProductCard({ product }) {
  const { kind, title, dateText, description, registrationUrl } = product;
  const { openInApp, openInSystemBrowser } = useOpenWebsite(
    'Registration needs an internet connection',
  );

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={KIND_ICONS[kind] ?? Ticket} tone="primary" />
        <View style={styles.fill}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {dateText ? (
            <Text variant="caption" color="textMuted">
              {dateText}
            </Text>
          ) : null}
        </View>
      </View>
      {description ? <Text color="textMuted">{description}</Text> : null}
      <View style={styles.actions}>
        <Button
          label="Register"
          aria-label={`Register for ${title}`}
          onPress={() => openInApp(registrationUrl)}
          style={styles.fill}
        />
        <IconButton
          icon={ExternalLink}
          label={`Open ${title} in your browser`}
          size={20}
          isFilled
          onPress={() => openInSystemBrowser(registrationUrl)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap, padding: 14 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  actions: { flexDirection: 'row', gap: 8 },
  fill: { flex: 1 },
});
