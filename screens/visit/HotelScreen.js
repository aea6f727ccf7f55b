import BedDouble from 'lucide-react-native/icons/bed-double';
import Route from 'lucide-react-native/icons/route';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import MissingItemScreen from '../../components/content/MissingItemScreen';
import { useOpenWebsite } from '../../components/content/useExternalLinks';
import Button from '../../components/ui/Button';
import DetailRow from '../../components/ui/DetailRow';
import Screen from '../../components/ui/Screen';
import ScrollArea from '../../components/ui/ScrollArea';
import Text from '../../components/ui/Text';
import MapCard from '../../components/visit/MapCard';
import OpenInMapsButton from '../../components/visit/OpenInMapsButton';
import { selectContent } from '../../util/state/contentSlice';
import { describeHotelDistance } from '../../util/visit/geography';

export default function HotelScreen({ route }) {
  const { venue, hotels } = useSelector(selectContent);
  const { openInApp } = useOpenWebsite('Booking needs an internet connection');
  const hotel = hotels.find(({ id }) => id === route.params.id);

  if (!hotel) {
    return (
      <MissingItemScreen
        icon={BedDouble}
        title="This hotel is not listed"
        tab="Visit"
        buttonLabel="Plan your visit"
      />
    );
  }

  return (
    <Screen
      footer={
        hotel.bookingUrl && (
          <Button
            label="Book a room"
            icon={BedDouble}
            onPress={() => openInApp(hotel.bookingUrl)}
          />
        )
      }
    >
      <ScrollArea>
        <MapCard venue={venue} hotels={[hotel]}>
          <OpenInMapsButton location={hotel} style={styles.mapsButton} />
        </MapCard>
        <Text role="heading" variant="display" selectable style={styles.name}>
          {hotel.name}
        </Text>
        <DetailRow icon={Route} label="Distance" value={describeHotelDistance(hotel)} />
        {hotel.description ? (
          <Text isParagraph selectable>
            {hotel.description}
          </Text>
        ) : null}
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  mapsButton: { margin: 14 },
  name: { marginTop: 6 },
});
