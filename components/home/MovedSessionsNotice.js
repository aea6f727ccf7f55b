import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useSelector } from 'react-redux';

import { useNow } from '../../context/NowContext';
import { selectMovedSessions } from '../../util/state/personalSlice';
import Notice from '../ui/Notice';

/** Announces starred sessions that have moved, until each is opened or has ended. */
export default function MovedSessionsNotice() {
  const navigation = useNavigation();
  const nowMs = useNow();
  const sessions = useSelector(selectMovedSessions).filter(({ endMs }) => endMs > nowMs);

  if (sessions.length === 0) return null;
  const isSingle = sessions.length === 1;
  return (
    <Notice
      icon={RefreshCw}
      tone="warning"
      message={
        isSingle
          ? `${sessions[0].title} has moved`
          : `${sessions.length} of your starred sessions have moved`
      }
      onPress={() =>
        isSingle
          ? navigation.navigate('Session', { id: sessions[0].id })
          : navigation.navigate('MyAgenda')
      }
    />
  );
}
