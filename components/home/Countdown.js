import { StyleSheet, View } from 'react-native';

import { splitDuration } from '../../util/time/durations';
import Text from '../ui/Text';
import { MAX_FONT_SCALES } from '../ui/theme';
import WrapRow from '../ui/WrapRow';

export default function Countdown({ remainingMs }) {
  const { days, hours, minutes } = splitDuration(remainingMs);
  const units = [
    { count: days, name: days === 1 ? 'day' : 'days' },
    { count: hours, name: hours === 1 ? 'hour' : 'hours' },
    { count: minutes, name: minutes === 1 ? 'minute' : 'minutes' },
  ];

  return (
    <WrapRow
      accessible
      role="timer"
      aria-label={`Starts in ${units.map(({ count, name }) => `${count} ${name}`).join(', ')}`}
      style={styles.row}
    >
      {units.map(({ count, name }) => (
        <View key={name}>
          <Text variant="display" color="heroAccent" style={styles.count}>
            {String(count).padStart(2, '0')}
          </Text>
          <Text variant="caption" color="onHero" maxFontSizeMultiplier={MAX_FONT_SCALES.display}>
            {name}
          </Text>
        </View>
      ))}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 24, marginTop: 6 },
  count: { fontSize: 34, lineHeight: 40 },
});
