import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useNow } from '../../context/NowContext';
import { isRunning } from '../../util/agenda/programme';
import { selectEvent } from '../../util/state/contentSlice';
import { getCurrentDay } from '../../util/time/eventDays';
import SessionCard from '../agenda/SessionCard';
import { createTimingTags } from '../agenda/timingTags';
import { useUpdatedTags } from '../agenda/useUpdatedTags';
import { useTheme } from '../ui/theme';

export default function UpNextCard({ session }) {
  const { colors } = useTheme();
  const nowMs = useNow();
  const event = useSelector(selectEvent);
  const updatedTags = useUpdatedTags(session);
  const elapsedPercent = (100 * (nowMs - session.startMs)) / (session.endMs - session.startMs);

  return (
    <SessionCard
      session={session}
      tags={[...createTimingTags(session, nowMs), ...updatedTags]}
      showsWeekday={session.day !== getCurrentDay(event, nowMs)}
      offersUndo
    >
      {isRunning(session, nowMs) && (
        <View style={[styles.track, { backgroundColor: colors.outline }]}>
          <View
            testID="session-progress"
            style={[styles.fill, { width: `${elapsedPercent}%`, backgroundColor: colors.primary }]}
          />
        </View>
      )}
    </SessionCard>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, marginTop: 7, marginBottom: 2, borderRadius: 2 },
  fill: { height: 4, borderRadius: 2 },
});
