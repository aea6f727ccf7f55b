import Coffee from 'lucide-react-native/icons/coffee';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Presentation from 'lucide-react-native/icons/presentation';
import Syringe from 'lucide-react-native/icons/syringe';
import Video from 'lucide-react-native/icons/video';

const SESSION_TYPES = new Map([
  ['lecture', { label: 'Lecture', icon: Presentation }],
  ['panel', { label: 'Panel', icon: MessagesSquare }],
  ['live_demo', { label: 'Live demo', icon: Video }],
  ['workshop', { label: 'Workshop', icon: Syringe }],
  ['break', { label: 'Break', icon: Coffee }],
]);

/** A newer server may send a type that this release does not know. */
const UNKNOWN_TYPE = { label: 'Session', icon: Presentation };

export function getSessionType(session) {
  return SESSION_TYPES.get(session.type) ?? UNKNOWN_TYPE;
}
