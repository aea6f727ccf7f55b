import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hash from 'lucide-react-native/icons/hash';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Ticket from 'lucide-react-native/icons/ticket';
import User from 'lucide-react-native/icons/user';
import { StyleSheet } from 'react-native';

import { formatProduct } from '../../util/account/badge';
import Card from '../ui/Card';
import DetailRow from '../ui/DetailRow';
import StatusView from '../ui/StatusView';
import { RADIUS } from '../ui/theme';
import ContactButton from './ContactButton';
import RegistrationButton from './RegistrationButton';

function renderStatus(status) {
  switch (status) {
    case 'pending_payment':
      return (
        <StatusView
          icon={Hourglass}
          tone="warning"
          title="Payment pending — complete on the registration website"
          message="Your QR code appears here once payment is confirmed."
        >
          <RegistrationButton />
        </StatusView>
      );
    case 'cancelled':
      return (
        <StatusView
          icon={CircleX}
          tone="error"
          title="Registration cancelled"
          message="If you think this is a mistake, the organising team can help."
        >
          <ContactButton variant="primary" />
        </StatusView>
      );
    default:
      return (
        <StatusView
          icon={CircleAlert}
          tone="warning"
          title="Registration not confirmed"
          message="The organising team can tell you what is needed for your QR code."
        >
          <ContactButton variant="primary" />
        </StatusView>
      );
  }
}

/** A registration of any status but "confirmed". It has no QR code. */
export default function UnconfirmedBadge({ badge }) {
  const productLabels = badge.products.map(formatProduct).join(', ');
  return (
    <>
      <Card style={styles.card}>{renderStatus(badge.status)}</Card>
      <DetailRow icon={User} label={badge.category} value={badge.fullName} />
      <DetailRow icon={Hash} label="Registration ID" value={badge.registrationId} />
      <DetailRow icon={Ticket} label="Registered for" value={productLabels} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.hero },
});
