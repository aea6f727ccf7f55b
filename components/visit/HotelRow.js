import { useNavigation } from '@react-navigation/native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import { StyleSheet, View } from 'react-native';

import { describeHotelDistance } from '../../util/visit/geography';
import IconTile from '../ui/IconTile';
import ListRow from '../ui/ListRow';
import Text from '../ui/Text';
import { RADIUS, useTheme } from '../ui/theme';

/** `pinNumber` is the hotel's number on the pin diagram, if it has one. */
export default function HotelRow({ hotel, pinNumber }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const pinColors = { backgroundColor: colors.surface, borderColor: colors.textMuted };

  return (
    <ListRow
      leading={
        <View>
          <IconTile icon={BedDouble} size={44} />
          {pinNumber ? (
            <View style={[styles.pin, pinColors]}>
              <Text variant="tag" allowFontScaling={false} style={styles.pinNumber}>
                {pinNumber}
              </Text>
            </View>
          ) : null}
        </View>
      }
      title={hotel.name}
      subtitle={describeHotelDistance(hotel)}
      onPress={() => navigation.navigate('Hotel', { id: hotel.id })}
    />
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    right: -5,
    bottom: -3,
    minWidth: 18,
    paddingHorizontal: 3,
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  pinNumber: { fontSize: 11 },
});
