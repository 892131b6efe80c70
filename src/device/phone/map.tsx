import Constants from 'expo-constants';
import { useEffect, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import NativeMapView, { Marker, type MapPressEvent, type Region } from 'react-native-maps';

import type { MapAdapter, MapViewProps } from '../adapters';

const KM_PER_DEGREE = 111.2;

function computeRegion(latitude: number, longitude: number, radiusKm: number): Region {
  const latitudeDelta = (2 * radiusKm) / KM_PER_DEGREE;
  const longitudeDelta = Math.min(360, latitudeDelta / Math.cos((latitude * Math.PI) / 180));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

function MapView({ center, radiusKm, markers, onMarkerPress, onPress, style }: MapViewProps) {
  const mapRef = useRef<NativeMapView>(null);
  const [isReady, setIsReady] = useState(false);
  const { lat, lng } = center;

  // A controlled `region` would undo the user's panning, so the map moves only when the area does.
  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion(computeRegion(lat, lng, radiusKm));
  }, [isReady, lat, lng, radiusKm]);

  function handlePress({ nativeEvent }: MapPressEvent) {
    if (nativeEvent.action === 'marker-press') return;
    onPress?.({ lat: nativeEvent.coordinate.latitude, lng: nativeEvent.coordinate.longitude });
  }

  return (
    <NativeMapView
      ref={mapRef}
      initialRegion={computeRegion(lat, lng, radiusKm)}
      onMapReady={() => setIsReady(true)}
      userInterfaceStyle="dark"
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      onPress={handlePress}
      style={style}
    >
      {markers.map(({ id, coordinate, accessibilityLabel, content, isSelected }) => (
        <Marker
          // Android redraws a marker's bitmap only when its size changes, not its colours.
          key={`${id}:${isSelected}`}
          coordinate={{ latitude: coordinate.lat, longitude: coordinate.lng }}
          anchor={{ x: 0.5, y: 0.5 }}
          accessibilityLabel={accessibilityLabel}
          zIndex={isSelected ? 1 : 0}
          stopPropagation
          onPress={() => onMarkerPress?.(id)}
        >
          {/* Android sizes the bitmap by the first native child, so it must not be flattened. */}
          <View collapsable={false}>{content}</View>
        </Marker>
      ))}
    </NativeMapView>
  );
}

export const map: MapAdapter = {
  isAvailable: Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true,
  MapView,
};
