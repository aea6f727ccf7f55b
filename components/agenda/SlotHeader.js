import Radio from 'lucide-react-native/icons/radio';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../context/NowContext';
import { isRunning } from '../../util/agenda/programme';
import { formatTime } from '../../util/time/format';
import ZoneLabel from '../content/ZoneLabel';
import Tag from '../ui/Tag';
import Text from '../ui/Text';
import { useTheme } from '../ui/theme';
import WrapRow from '../ui/WrapRow';

/** The heading of `sessions`, which share a start time. */
export default function SlotHeader({ sessions, isFirst }) {
  const { colors } = useTheme();
  const nowMs = useNow();
  const isNow = sessions.some((session) => isRunning(session, nowMs));

  return (
    <WrapRow style={styles.row}>
      <Text role="heading" variant="header" isTabular>
        {formatTime(sessions[0].startsAt)}
      </Text>
      {isNow && <Tag label="Now" icon={Radio} tone="primary" />}
      <View style={[styles.rule, { backgroundColor: colors.outline }]} />
      {(isFirst || isNow) && <ZoneLabel />}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: 6 },
  rule: { flex: 1, height: 1 },
});
