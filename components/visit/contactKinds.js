import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';

/** The kinds that the app can open. A newer server may send others. */
export const CONTACT_KINDS = new Map([
  ['whatsapp', { icon: MessageCircle, actionLabel: 'WhatsApp' }],
  ['phone', { icon: Phone, actionLabel: 'Call' }],
  ['email', { icon: Mail, actionLabel: 'Email' }],
]);
