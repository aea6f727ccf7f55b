import { StyleSheet, View } from 'react-native';

import { useNow } from '../../context/NowContext';
import { getCurrentDay, getEventPhase, getOpeningMs } from '../../util/time/eventDays';
import { formatDateRange, getZoneCity } from '../../util/time/format';
import Hero from '../ui/Hero';
import { useIsTablet } from '../ui/layout';
import Text from '../ui/Text';
import { RADIUS, useTheme } from '../ui/theme';
import Countdown from './Countdown';

export default function EventHero({ programme }) {
  const { colors } = useTheme();
  const isTablet = useIsTablet();
  const nowMs = useNow();
  const { event } = programme;
  const phase = getEventPhase(programme, nowMs);
  const currentDay = getCurrentDay(event, nowMs);

  return (
    <Hero style={styles.hero}>
      <Text variant="captionStrong" color="heroAccent">
        {`${formatDateRange(event.startDate, event.endDate)} · ${getZoneCity(event.timeZone)}`}
      </Text>
      <Text role="heading" variant="display" color="onHero" style={!isTablet && styles.phoneName}>
        {event.name}
      </Text>
      {phase === 'before' && <Countdown remainingMs={getOpeningMs(programme) - nowMs} />}
      {currentDay && (
        <View style={[styles.today, { backgroundColor: colors.heroAccent }]}>
          <Text variant="captionStrong" color="onHeroAccent">
            {`Today · Day ${currentDay}`}
          </Text>
        </View>
      )}
      {phase === 'after' && (
        <Text variant="title" color="heroAccent" style={styles.thanks}>
          Thank you for attending
        </Text>
      )}
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 6 },
  phoneName: { maxWidth: 300 },
  today: {
    alignSelf: 'flex-start',
    marginTop: 8,
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderRadius: RADIUS.control,
  },
  thanks: { marginTop: 6 },
});
