import { StyleSheet, View } from 'react-native';

import Text from '../ui/Text';
import MapCard from './MapCard';
import OpenInMapsButton from './OpenInMapsButton';

export default function VenueCard({ venue, hotels }) {
  return (
    <MapCard venue={venue} hotels={hotels}>
      <View style={styles.body}>
        <Text role="heading" variant="title" selectable>
          {venue.name}
        </Text>
        {venue.description ? (
          <Text color="textMuted" selectable>
            {venue.description}
          </Text>
        ) : null}
        <OpenInMapsButton location={venue} style={styles.button} />
      </View>
    </MapCard>
  );
}

const styles = StyleSheet.create({
  body: { gap: 2, padding: 14 },
  button: { marginTop: 10 },
});
