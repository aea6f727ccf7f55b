import { StyleSheet, View } from 'react-native';

import { formatTimeRange } from '../../util/time/format';
import Text from '../ui/Text';
import { RADIUS, TOUCH_TARGET, useTheme } from '../ui/theme';
import WrapRow from '../ui/WrapRow';
import SessionLink from './SessionLink';
import { getSessionType } from './sessionTypes';
import StarButton from './StarButton';

export default function BreakRow({ session }) {
  const { colors } = useTheme();
  const { icon: Icon } = getSessionType(session);

  return (
    <View style={[styles.row, { backgroundColor: colors.surfaceVariant }]}>
      <SessionLink session={session} style={styles.link}>
        <Icon size={16} color={colors.textMuted} />
        <WrapRow style={styles.texts}>
          <Text variant="captionStrong" color="textMuted" isTabular>
            {formatTimeRange(session)}
          </Text>
          <Text variant="captionStrong" color="textMuted" style={styles.title}>
            {`${session.title} · ${session.hall.name}`}
          </Text>
        </WrapRow>
      </SessionLink>
      <StarButton session={session} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 2,
    borderRadius: RADIUS.control,
  },
  link: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    paddingVertical: 6,
  },
  texts: { flex: 1, rowGap: 0 },
  title: { flexShrink: 1 },
});
