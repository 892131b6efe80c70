import Constants from 'expo-constants';
import { Platform } from 'react-native';
import NativeMapView, { Marker, type MapPressEvent } from 'react-native-maps';

import type { MapAdapter, MapViewProps } from '../adapters';

const KM_PER_DEGREE = 111.2;

function MapView({ center, radiusKm, markers, onMarkerPress, onPress, style }: MapViewProps) {
  const latitudeDelta = (2 * radiusKm) / KM_PER_DEGREE;
  const longitudeDelta = Math.min(360, latitudeDelta / Math.cos((center.lat * Math.PI) / 180));

  function handlePress({ nativeEvent }: MapPressEvent) {
    if (nativeEvent.action === 'marker-press') return;
    onPress?.({ lat: nativeEvent.coordinate.latitude, lng: nativeEvent.coordinate.longitude });
  }

  return (
    <NativeMapView
      // `initialRegion` leaves the user free to pan; the key recentres when the area changes.
      key={`${center.lat},${center.lng},${radiusKm}`}
      initialRegion={{ latitude: center.lat, longitude: center.lng, latitudeDelta, longitudeDelta }}
      userInterfaceStyle="dark"
      toolbarEnabled={false}
      onPress={handlePress}
      style={style}
    >
      {markers.map(({ id, coordinate, accessibilityLabel, content }) => (
        <Marker
          key={id}
          coordinate={{ latitude: coordinate.lat, longitude: coordinate.lng }}
          anchor={{ x: 0.5, y: 0.5 }}
          accessibilityLabel={accessibilityLabel}
          stopPropagation
          onPress={() => onMarkerPress?.(id)}
        >
          {content}
        </Marker>
      ))}
    </NativeMapView>
  );
}

export const map: MapAdapter = {
  isAvailable: Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true,
  MapView,
};
