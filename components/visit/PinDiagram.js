import BedDouble from 'lucide-react-native/icons/bed-double';
import Landmark from 'lucide-react-native/icons/landmark';
import { Fragment, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { layOutDiagram } from '../../util/visit/diagramLayout';
import { describeHotelDistance } from '../../util/visit/geography';
import Text from '../ui/Text';
import { RADIUS, useTheme } from '../ui/theme';
import DiagramLabel, { getBoxStyle } from './DiagramLabel';

function describeDiagram(venue, hotels) {
  const hotelTexts = hotels.map((hotel) => `${hotel.name}: ${describeHotelDistance(hotel)}`);
  return [`Map of ${venue.name}`, ...hotelTexts].join('. ');
}

/** The venue and `hotels` on distance rings. Several hotels are numbered, as in their list. */
export default function PinDiagram({ venue, hotels, width, minHeight }) {
  const { colors } = useTheme();
  const { height, venuePin, venueLabel, rings, hotelMarkers } = useMemo(
    () => layOutDiagram({ venue, hotels, width, height: minHeight }),
    [venue, hotels, width, minHeight],
  );
  const background = { backgroundColor: colors.surfaceVariant };
  const hotelPinColors = { backgroundColor: colors.surface, borderColor: colors.textMuted };

  return (
    <View
      accessible
      role="img"
      aria-label={describeDiagram(venue, hotels)}
      style={[background, { height }]}
    >
      <Svg width={width} height={height}>
        {rings.map(({ radius }) => (
          <Circle
            key={radius}
            cx={width / 2}
            cy={height / 2}
            r={radius}
            fill="none"
            stroke={colors.textMuted}
            strokeOpacity={0.2}
          />
        ))}
      </Svg>
      <View style={styles.origin}>
        {rings.map(({ text, label }) => (
          <DiagramLabel key={text} box={label} color="textMuted" style={background}>
            {text}
          </DiagramLabel>
        ))}
        <View style={[getBoxStyle(venuePin), styles.pin, { backgroundColor: colors.primary }]}>
          <Landmark size={19} color={colors.onPrimary} />
        </View>
        <DiagramLabel box={venueLabel} color="primary">
          Venue
        </DiagramLabel>
        {hotelMarkers.map(({ hotel, number, pin, nameLabel }) => (
          <Fragment key={hotel.id}>
            <View style={[getBoxStyle(pin), styles.pin, styles.hotelPin, hotelPinColors]}>
              {hotels.length === 1 ? (
                <BedDouble size={14} color={colors.text} />
              ) : (
                <Text variant="tag" allowFontScaling={false}>
                  {number}
                </Text>
              )}
            </View>
            {nameLabel && <DiagramLabel box={nameLabel}>{hotel.name}</DiagramLabel>}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', left: '50%', top: '50%' },
  pin: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  hotelPin: { borderWidth: 1 },
});
