import Constants from 'expo-constants';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import { getMapRegion } from '../visit/geography';

/** Fills its parent. It takes no gestures, which would conflict with the scroll view around it. */
function VenueMapView({ venue, hotels, venueColor, hotelColor, isDark }) {
  const renderMarker = ({ name, lat, lng }, key, pinColor) => (
    <Marker
      key={key}
      coordinate={{ latitude: lat, longitude: lng }}
      title={name}
      titleVisibility="visible"
      pinColor={pinColor}
    />
  );

  return (
    <MapView
      // Android reads the interface style and the pin colours only when the map mounts.
      key={isDark ? 'dark' : 'light'}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      region={getMapRegion([venue, ...hotels])}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      style={StyleSheet.absoluteFill}
    >
      {hotels.map((hotel) => renderMarker(hotel, `hotel:${hotel.id}`, hotelColor))}
      {renderMarker(venue, 'venue', venueColor)}
    </MapView>
  );
}

// Google Maps crashes the app when it mounts without an API key. Apple Maps needs none.
const canMountMap = Platform.OS === 'ios' || Constants.expoConfig.extra?.hasAndroidMapsKey === true;

export const NativeMap = canMountMap ? VenueMapView : null;
